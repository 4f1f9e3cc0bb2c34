// Plain ASCII with no user name, so that an address cannot pass itself off as another.
const ADDRESS =
  /^(https?:\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;
// A one-line field may drop a message's line breaks, which leaves words touching both ends.
const INVITE_LINK = /(https?:\/\/\S+)\/join#(\w{4}-?\w{4})/;

export const groupedCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** A web address, which chat apps make tappable. The part after # reaches no server's log. */
export const inviteLink = (serverUrl, code) => `${serverUrl}/join#${groupedCode(code)}`;

/** A server's address as typed or linked, made whole, or null when it is not one. */
export function readServerUrl(typed) {
  const [, scheme = 'https://', host, path] = ADDRESS.exec(typed.trim()) ?? [];
  return host ? `${scheme}${host}`.toLowerCase() + path : null;
}

/** The `{ server, code }` of an invite link, or of a whole message that holds one. */
export function readInviteLink(text) {
  const [, server, code] = INVITE_LINK.exec(text) ?? [];
  return server ? { server, code } : null;
}
