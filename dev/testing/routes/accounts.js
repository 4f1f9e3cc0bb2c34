import { TEST_PASSWORD } from '../company.js';
import { ANYONE, SIGNED_IN, example, withBody } from './example.js';

const password = TEST_PASSWORD;
const newPassword = 'a different phrase';

/** These calls end a session or spend a code, so a newcomer makes them. */
const asNewcomer = (bodyFor) => async (scene) => {
  const newcomer = await scene.hire('employee');
  return { as: newcomer, body: await bodyFor?.(scene, newcomer) };
};

export const verificationCode = ({ postbox }, person) =>
  postbox.codeAfter(() => person.post('/me/verification-code'), person.email);

export const accountExamples = [
  example('GET /auth/options', ANYONE),
  example('POST /auth/signup', ANYONE, ({ newEmail }) => {
    const organisation = { name: 'Acme', timeZone: 'Europe/Madrid', workStart: '09:00' };
    return { body: { name: 'Olga Owner', email: newEmail(), password, organisation } };
  }),
  example('POST /auth/join', ANYONE, async ({ admin, newEmail }) => {
    const { code } = await admin.post('/invites', { role: 'employee' });
    return { body: { code, name: 'Jo Joiner', email: newEmail(), password } };
  }),
  example('POST /auth/login', ANYONE, ({ admin }) => ({ body: { email: admin.email, password } })),
  example('POST /auth/forgot', ANYONE, ({ newEmail }) => ({ body: { email: newEmail() } })),
  example('POST /auth/reset', ANYONE, async ({ guest, hire, postbox }) => {
    const { email } = await hire('employee');
    const code = await postbox.codeAfter(() => guest.post('/auth/forgot', { email }), email);
    return { body: { email, code, password: newPassword } };
  }),
  example('POST /auth/logout', SIGNED_IN, asNewcomer()),
  example('POST /auth/logout-others', SIGNED_IN),

  example('GET /me', SIGNED_IN),
  example('PATCH /me', SIGNED_IN, withBody({ language: 'en' })),
  example('POST /me/verification-code', SIGNED_IN, asNewcomer()),
  example(
    'POST /me/verify',
    SIGNED_IN,
    asNewcomer(async (scene, newcomer) => ({ code: await verificationCode(scene, newcomer) })),
  ),
  example(
    'POST /me/password',
    SIGNED_IN,
    asNewcomer(() => ({ password, newPassword })),
  ),
  example(
    'POST /me/email',
    SIGNED_IN,
    asNewcomer(({ newEmail }) => ({ password, email: newEmail() })),
  ),
  example(
    'POST /me/delete',
    SIGNED_IN,
    asNewcomer(() => ({ password })),
  ),
];
