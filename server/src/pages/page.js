import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Mustache from 'mustache';

const read = (file, besideUrl) => readFileSync(new URL(file, besideUrl), 'utf8');

const SHELL = read('shell.mustache', import.meta.url);

/**
 * Makes a web page of the `template` and `stylesheet` beside a module, and gives the function that
 * turns a view into a reply. Other sites may frame and fetch one that is `embeddable`.
 */
export function definePage(moduleUrl, { template, stylesheet, embeddable }) {
  const content = read(template, moduleUrl);
  const styles = read(stylesheet, moduleUrl);
  return (view, status = 200) =>
    (response) => {
      const nonce = randomBytes(16).toString('hex');
      const policy = `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'nonce-${nonce}'; base-uri 'none'; form-action 'self'`;
      if (embeddable) {
        response.removeHeader('X-Frame-Options');
        response.set({
          'Access-Control-Allow-Origin': '*',
          'Cross-Origin-Resource-Policy': 'cross-origin',
        });
      }
      response
        .status(status)
        .set('Content-Security-Policy', embeddable ? policy : `${policy}; frame-ancestors 'none'`)
        .send(Mustache.render(SHELL, { ...view, styles, nonce }, { content }));
    };
}
