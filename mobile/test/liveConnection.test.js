import { createFakeLive } from '@punchline/dev/testing/fakeLive.js';
import { connectLive } from '../src/api/liveConnection.js';

let live, listeners, connection;

beforeEach(() => {
  jest.useFakeTimers();
  live = createFakeLive();
  listeners = { onOpen: jest.fn(), onFrame: jest.fn(), onDrop: jest.fn() };
  connection = connectLive({
    openSocket: live.openSocket,
    serverUrl: 'https://example.test',
    token: 'secret',
    ...listeners,
  });
});

afterEach(() => {
  connection.close();
  jest.useRealTimers();
});

test('sends the token as a subprotocol and passes frames on', () => {
  live.accept();
  live.emit('lead.updated', 'lead-1');
  expect(live.sockets).toMatchObject([
    { url: 'wss://example.test/live', protocols: ['bearer', 'secret'] },
  ]);
  expect(listeners.onFrame).toHaveBeenCalledWith({
    event: 'lead.updated',
    refId: 'lead-1',
    notification: null,
  });
});

test('waits longer after each failure, and reports when it is back', () => {
  for (const wait of [500, 1000, 2000]) {
    const opened = live.sockets.length;
    live.drop();
    jest.advanceTimersByTime(wait - 1);
    expect(live.sockets).toHaveLength(opened);
    jest.advanceTimersByTime(wait / 2 + 1);
    expect(live.sockets).toHaveLength(opened + 1);
  }
  live.accept();
  expect(listeners.onOpen).toHaveBeenCalledTimes(1);
});

test('replaces a line that has gone silent', () => {
  live.accept();
  jest.advanceTimersByTime(36_000);
  expect(live.sockets).toMatchObject([{ sent: ['ping'], closed: true }, { closed: false }]);
});
