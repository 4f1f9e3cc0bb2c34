/** Posts to a web form as a browser does, and gives `{ status, headers, html }`. */
export async function enquire({ url }, { key }, fields, query = '') {
  const body = fields instanceof FormData ? fields : new URLSearchParams(fields);
  const response = await fetch(`${url}/f/${key}${query}`, { method: 'POST', body });
  return { status: response.status, headers: response.headers, html: await response.text() };
}
