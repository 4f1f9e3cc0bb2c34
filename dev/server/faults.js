/**
 * Switches that spoil calls. A switch is `{ method?, path?, times?, ...effect }`, where `path` is a
 * prefix and the effect is one of:
 * - `delayMs`: answers late
 * - `fail: 'request'`: cuts the line before the server sees the call
 * - `fail: 'reply'`: cuts it once the server has acted
 * - `status` with a `message`: refuses
 * With `until`, a promise, the call is held until that settles.
 */
export function createFaults() {
  let switches = [];

  async function middleware(request, response, next) {
    const fault = switches.find(
      ({ method = request.method, path = '/', times }) =>
        method === request.method && request.path.startsWith(path) && times > 0,
    );
    if (!fault) return next();
    fault.times -= 1;
    await fault.until;
    // A browser silently repeats a call whose line closed before any reply, so a little is sent.
    const cutLine = () => request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\n{');
    if (fault.fail === 'request') return cutLine();
    if (fault.status)
      return response
        .status(fault.status)
        .json({ error: { code: 'refused', message: fault.message ?? 'Refused' } });
    if (fault.fail === 'reply') response.end = cutLine;
    setTimeout(next, fault.delayMs).unref();
  }

  return {
    middleware,
    add: (fault) => switches.push({ times: Infinity, ...fault }),
    clear: () => (switches = []),
  };
}
