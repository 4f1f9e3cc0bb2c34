import { useServices } from '../store/ServicesContext.js';
import { useWrite } from './useWrite.js';

const TIMEOUT_MS = 120_000;

// A refusal arrives as bytes too, and has to be read for its message.
const readRefusal = (bytes, headers, status) =>
  status >= 400 && headers['content-type']?.includes('json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : bytes;

/** `mutate(params)` fetches a file from the server and opens the share sheet with it. */
export function useDownload(path, options) {
  const { shareFile } = useServices();
  async function request(api, params) {
    const response = await api.get(path, {
      params,
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
      transformResponse: readRefusal,
    });
    await shareFile({
      name: response.headers['content-disposition'].match(/filename="?([^";]+)/)[1],
      mimeType: response.headers['content-type'].split(';')[0],
      bytes: new Uint8Array(response.data),
    });
    return {};
  }
  return useWrite({ request, ...options });
}
