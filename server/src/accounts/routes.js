import { joinSchema, signInSchema, signUpSchema } from '@punchline/rules/schemas/accounts';
import { created } from '../http/replies.js';
import { isSignUpOpen, join, readProfile, signIn, signUp } from './service.js';
import { endSession } from './sessions.js';

export const accountRoutes = [
  {
    method: 'GET',
    path: '/auth/options',
    public: true,
    handle: ({ context }) => ({ signUpOpen: isSignUpOpen(context) }),
  },
  {
    method: 'POST',
    path: '/auth/signup',
    public: true,
    body: signUpSchema,
    handle: ({ context, body, language }) => signUp(context, body, language).then(created),
  },
  {
    method: 'POST',
    path: '/auth/join',
    public: true,
    body: joinSchema,
    handle: ({ context, body, language }) => join(context, body, language).then(created),
  },
  {
    method: 'POST',
    path: '/auth/login',
    public: true,
    body: signInSchema,
    handle: ({ context, body }) => signIn(context, body),
  },
  {
    method: 'POST',
    path: '/auth/logout',
    handle: ({ context, actor }) => endSession(context, actor),
  },
  { method: 'GET', path: '/me', handle: ({ context, actor }) => readProfile(context, actor.id) },
];
