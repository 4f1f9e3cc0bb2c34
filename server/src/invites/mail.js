import { groupedCode, inviteLink } from '@punchline/rules/inviteLinks';
import { spend } from '../accounts/throttle.js';
import { loadCalendar } from '../calendar/calendar.js';
import { ApiError, conflict, ruleBroken } from '../http/errors.js';
import { translatorFor } from '../i18n.js';
import { queueMail, requireMail } from '../mail/requests.js';
import { findOrganisation } from '../organisation/queries.js';
import { findInvite, markInviteMailed } from './queries.js';
import { announceInvite, presentInvite, requireInvite } from './service.js';
import { findUser } from '../users/queries.js';

export function mailInvite(context, actor, id, { email, language }) {
  const invite = requireInvite(context, actor, id);
  if (invite.state !== 'open') throw conflict('people:errors.invite_closed');
  requireMail(context);
  if (!context.settings.publicUrl) throw new ApiError(503, 'people:errors.no_public_url');
  if (!findUser(context.db, actor.id).emailVerified) throw ruleBroken('people:errors.unverified');
  spend(context, { mailToRecipient: `invite ${email}`, invitesMailed: actor.orgId });

  return context.transaction(() => {
    markInviteMailed(context.db, id, email);
    queueMail(context, 'invite', email, { id, orgId: actor.orgId, sender: actor.name, language });
    announceInvite(context, actor, id);
    return presentInvite(context, { ...invite, mailedTo: email });
  });
}

export function composeInvite({ db, clock, settings }, { id, orgId, sender, language }) {
  const now = clock();
  const invite = findInvite(db, { orgId, id, now });
  if (invite?.state !== 'open') return null;
  const t = translatorFor(language);
  const words = {
    sender,
    organisation: findOrganisation(db, orgId).name,
    link: inviteLink(settings.publicUrl, invite.code),
    server: settings.publicUrl,
    code: groupedCode(invite.code),
    ...loadCalendar(db, orgId, now).wallClock(invite.expiresAt),
  };
  return { subject: t('people:mail.subject', words), text: t('people:mail.text', words) };
}
