import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Mustache from 'mustache';

const TEMPLATE = readFileSync(new URL('joinPage.mustache', import.meta.url), 'utf8');

/** Where an invite link lands. It is the same for everyone: the browser alone reads the code. */
export const showJoinPage = (language, t) => (response) => {
  const nonce = randomBytes(16).toString('hex');
  const words = t('people:joinPage', { returnObjects: true });
  response
    .set(
      'Content-Security-Policy',
      `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'nonce-${nonce}'; frame-ancestors 'none'`,
    )
    .send(Mustache.render(TEMPLATE, { ...words, language, nonce }));
};
