import {
  deleteAccountSchema,
  emailChangeSchema,
  passwordChangeSchema,
  profileSchema,
  verifySchema,
} from '@punchline/rules/schemas/accounts';
import { changePassword } from './credentials.js';
import {
  changeEmail,
  deleteAccount,
  readProfile,
  requestVerification,
  updateProfile,
  verifyEmail,
} from './profile.js';
import { addressOf } from './throttle.js';

/** An action that takes a password or a code, and so is throttled by the caller's address. */
const provenAction = (path, schema, act) => ({
  method: 'POST',
  path,
  body: schema,
  handle: ({ context, actor, body, request }) =>
    act(context, actor, { ...body, address: addressOf(request) }),
});

export const profileRoutes = [
  { method: 'GET', path: '/me', handle: ({ context, actor }) => readProfile(context, actor.id) },
  {
    method: 'PATCH',
    path: '/me',
    body: profileSchema,
    handle: ({ context, actor, body }) => updateProfile(context, actor, body),
  },
  {
    method: 'POST',
    path: '/me/verification-code',
    handle: ({ context, actor, language }) => requestVerification(context, actor, { language }),
  },
  provenAction('/me/verify', verifySchema, verifyEmail),
  provenAction('/me/password', passwordChangeSchema, changePassword),
  provenAction('/me/email', emailChangeSchema, changeEmail),
  provenAction('/me/delete', deleteAccountSchema, deleteAccount),
];
