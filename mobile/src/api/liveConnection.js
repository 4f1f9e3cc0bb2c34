const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const QUIET_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;

/** Keeps one socket to `/live` open, reconnecting with backoff whenever it drops or goes silent. */
export function connectLive({ openSocket, serverUrl, token, onOpen, onFrame, onDrop }) {
  let socket = null;
  let timer = null;
  let failures = 0;

  function after(delay, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function drop() {
    close();
    onDrop();
    // The random part keeps a whole office from reconnecting in the same instant.
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    after(delay * (1 + Math.random() / 2), open);
  }

  // A dead line raises no event on Android, so silence is tested with a message.
  function watchForSilence() {
    after(QUIET_MS, () => {
      socket.send('ping');
      after(ANSWER_WITHIN_MS, drop);
    });
  }

  function open() {
    close();
    socket = openSocket(`${serverUrl.replace(/^http/, 'ws')}/live`, ['bearer', token]);
    after(ANSWER_WITHIN_MS, drop);
    socket.onclose = drop;
    socket.onopen = () => {
      failures = 0;
      watchForSilence();
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      watchForSilence();
      onFrame(JSON.parse(data));
    };
  }

  open();
  return { reconnect: open, close };
}
