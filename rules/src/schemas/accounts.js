import { z } from 'zod';
import { email, name, requiredText } from './fields.js';
import { newOrganisationSchema } from './organisation.js';

const accountEmail = email.transform((value) => value.toLowerCase());
const newPassword = z.string().min(8).max(128);
const inviteCode = requiredText(32).transform((code) =>
  code.replace(/[\s\p{Pd}]/gu, '').toUpperCase(),
);

const newAccount = { name, email: accountEmail, password: newPassword };

export const signUpSchema = z.object({ ...newAccount, organisation: newOrganisationSchema });
export const joinSchema = z.object({ code: inviteCode, ...newAccount });
export const signInSchema = z.object({ email: accountEmail, password: z.string().min(1).max(128) });
