import { SIGNED_IN, THEIR_ADMIN, THEIR_TEAM, THE_EMPLOYEE, about, example } from './example.js';
import { idOf, personalIdOf, repeatable } from './records.js';

const anAnnouncement = ({ admin, secrets, teamId }) =>
  idOf(admin.post('/announcements', { title: secrets.team, body: secrets.team, teamId }));

async function aNotification(scene) {
  await anAnnouncement(scene);
  const { items } = await scene.employee.get('/notifications');
  return personalIdOf(scene, items[0]);
}

const NEWS = { title: 'Closed on Friday', body: 'Enjoy the long weekend.' };

export const noticeExamples = [
  example('GET /announcements', SIGNED_IN),
  example('POST /announcements', THEIR_ADMIN, ({ teamId }) => ({
    body: repeatable({ ...NEWS, teamId }),
  })),
  example('GET /announcements/:id', THEIR_TEAM, about(anAnnouncement)),
  example('DELETE /announcements/:id', THEIR_ADMIN, about(anAnnouncement)),

  example('GET /notifications', SIGNED_IN),
  example('POST /notifications/read-all', SIGNED_IN),
  example('PATCH /notifications/:id', THE_EMPLOYEE, about(aNotification, { read: true })),
];
