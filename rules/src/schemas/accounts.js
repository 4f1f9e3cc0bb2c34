import { z } from 'zod';
import { readInviteLink } from '../inviteLinks.js';
import { LANGUAGES } from '../languages.js';
import { clientId, email, name, requiredText, saying } from './fields.js';
import { newOrganisationSchema } from './organisation.js';

export const CODE_MINUTES = 15;

const withoutGaps = (code) => code.replace(/[\s\p{Pd}\p{Cf}]/gu, '');

export const accountEmail = email.transform((value) => value.toLowerCase());
const password = z.string().min(1).max(128);
const newPassword = z.string().min(8).max(128);
// People paste the link, or the whole message that it came in.
const inviteCode = requiredText(1000).transform((typed) =>
  withoutGaps(readInviteLink(typed)?.code ?? typed).toUpperCase(),
);
const mailedCode = requiredText(32)
  .transform(withoutGaps)
  .refine((code) => /^\d{6}$/.test(code), saying('accounts:validation.code'));

const newAccount = {
  name,
  email: accountEmail,
  password: newPassword,
  clientId: clientId.optional(),
};

export const signUpSchema = z.object({ ...newAccount, organisation: newOrganisationSchema });
export const joinSchema = z.object({ code: inviteCode, ...newAccount });
export const signInSchema = z.object({ email: accountEmail, password });

export const forgotSchema = z.object({ email: accountEmail });
export const resetSchema = forgotSchema.extend({ code: mailedCode, password: newPassword });
export const verifySchema = z.object({ code: mailedCode });

export const profileSchema = z.object({ name, language: z.enum(LANGUAGES) }).partial();
export const passwordChangeSchema = z.object({ password, newPassword });
export const emailChangeSchema = z.object({ password, email: accountEmail });
export const deleteAccountSchema = z.object({ password });
