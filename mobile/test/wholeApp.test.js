import { connectNetworking } from './support/networking.js';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act, render, screen, fireEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../App.js';
import { saveSession } from '../src/store/savedSession.js';
import { createServices } from './support/render.js';

jest.setTimeout(900_000);

// The library's mock draws a sheet inside the screen that it covers.
const IN_SHEET = { includeHiddenElements: true };

const settle = connectNetworking();
let server;
let sample;
let complaints;

beforeAll(async () => {
  server = fork(require.resolve('./support/sampleServer.js'));
  const stopped = once(server, 'exit').then(() => Promise.reject(new Error('The server stopped')));
  [sample] = await Promise.race([once(server, 'message'), stopped]);
  jest.useFakeTimers({ now: sample.now, doNotFake: ['nextTick'] });
});
afterAll(() => server.kill());

beforeEach(() => {
  complaints = [];
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
});

afterEach(() => expect(complaints).toEqual([]));

// A browser draws these, and a phone throws.
const textOutsideText = (node) =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap((child) =>
        typeof child === 'string' ? child : textOutsideText(child),
      );

async function launch(role, deviceParts) {
  const services = createServices(deviceParts);
  const { token, user, organisation } = sample.people.find((one) => one.user.role === role) ?? {};
  await saveSession(services, { serverUrl: sample.url, token, user, organisation });
  render(<App services={services} />);
  await settle();
}

async function follow(link) {
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: `punchline:/${link}` }));
  await settle();
}

async function tap(element) {
  await act(async () => fireEvent.press(element));
  await settle();
}

const press = (name) => tap(screen.getByRole('button', { name }));

const title = () => screen.getAllByRole('heading')[0].props.children;

/** Follows each link and goes back from it. Gives those that led to another screen. */
async function visit(links) {
  const opened = [];
  for (const link of links) {
    const before = title();
    await follow(link);
    const faults = [...complaints, ...textOutsideText(screen.toJSON())];
    expect({ link, faults }).toEqual({ link, faults: [] });
    if (link === '/' || title() !== before) opened.push(link);
    if (screen.queryByLabelText('Back')) await press('Back');
  }
  return opened;
}

// First, because the app reads its launch link once in its life.
test('a link that starts the app opens its screen, above Home', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('punchline://reminders');
  await launch('employee');
  expect(title()).toBe('Reminders');
  await press('Back');
  expect(title()).toMatch(/^Hello/);
});

test('every signed-out screen draws with native components', async () => {
  await launch();
  expect(await visit(sample.signedOutLinks)).toEqual(sample.signedOutLinks);
});

test("every one of an Admin's screens draws with native components", async () => {
  await launch('admin');
  // An invite link with no code only opens the app.
  const links = sample.links.map((link) => (link === '/join' ? '/join?code=ABCD-EFGH' : link));
  expect(await visit(links)).toEqual(links);
});

test("every one of an Employee's screens draws with native components", async () => {
  await launch('employee');
  const opened = await visit(sample.links);
  expect(opened).toContain('/attendance');
  expect(opened).not.toContain('/reports');
});

test('a screen reader skips the screen beneath a sheet until the sheet closes', async () => {
  await launch('employee');
  await follow('/leads');
  await press('Export leads');
  expect(screen.queryByRole('tab', { name: /Home/ })).toBeNull();
  await tap(screen.getByLabelText('Close', IN_SHEET));
  expect(screen.getByRole('tab', { name: /Home/ })).toBeOnTheScreen();
});

test("a workbook keeps its bytes down and up through React Native's XMLHttpRequest", async () => {
  let shared;
  await launch('admin', {
    shareFile: async (file) => (shared = file),
    pickFile: async () => ({
      name: shared.name,
      size: shared.bytes.length,
      read: async () => shared.bytes.buffer,
    }),
  });
  await follow('/leads');
  await press('Import and export');
  await tap(screen.getByText('Export for Excel', IN_SHEET));
  expect(shared.name).toMatch(/\.xlsx$/);

  await press('Import and export');
  await tap(screen.getByText('Import leads', IN_SHEET));
  await press('Choose a file');
  expect(screen.getByLabelText(/^Duplicates: [1-9]/)).toBeOnTheScreen();
});
