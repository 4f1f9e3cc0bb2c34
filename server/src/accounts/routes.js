import {
  forgotSchema,
  joinSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@punchline/rules/schemas/accounts';
import { createdOnce } from '../http/replies.js';
import { requestCode } from './codes.js';
import { profileRoutes } from './profileRoutes.js';
import { join, readOptions, resetPassword, signIn, signUp } from './service.js';
import { endSession, endSessions } from './sessions.js';
import { addressOf } from './throttle.js';

const wayIn = (path, schema, enter) => ({
  method: 'POST',
  path,
  public: true,
  body: schema,
  handle: ({ context, body, request, language }) =>
    enter(context, body, { address: addressOf(request), language }),
});

export const accountRoutes = [
  {
    method: 'GET',
    path: '/auth/options',
    public: true,
    handle: ({ context }) => readOptions(context),
  },
  wayIn('/auth/signup', signUpSchema, (...call) => signUp(...call).then(createdOnce)),
  wayIn('/auth/join', joinSchema, (...call) => join(...call).then(createdOnce)),
  wayIn('/auth/login', signInSchema, signIn),
  wayIn('/auth/forgot', forgotSchema, (context, body, caller) =>
    requestCode(context, 'reset', { ...body, ...caller }),
  ),
  wayIn('/auth/reset', resetSchema, resetPassword),
  {
    method: 'POST',
    path: '/auth/logout',
    handle: ({ context, actor }) => endSession(context, actor),
  },
  {
    method: 'POST',
    path: '/auth/logout-others',
    handle: ({ context, actor }) => endSessions(context, actor.id, actor.tokenHash),
  },
  ...profileRoutes,
];
