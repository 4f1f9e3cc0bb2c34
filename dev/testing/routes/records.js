// Records that the examples of several domains need. Each function makes one and gives its id.
import { randomUUID } from 'node:crypto';

export const POSITION = { lat: 51.507351, lng: -0.127758 };

export const idOf = async (answer) => (await answer).id;

/** Like `idOf`, for a record that only the employee and their managers may see. */
export async function personalIdOf(scene, answer) {
  const id = await idOf(answer);
  scene.personalIds.add(id);
  return id;
}

/** For a record that is slow to make or limited in number: one serves the whole scene. */
export function reused(make) {
  const ids = new WeakMap();
  return (scene) => ids.get(scene) ?? ids.set(scene, make(scene)).get(scene);
}

export const newLead = (scene, fields) =>
  personalIdOf(
    scene,
    scene.employee.post('/leads', {
      name: scene.newName(scene.secrets.personal),
      phone: '+1 202 555 0142',
      value: 1200,
      ...fields,
    }),
  );

export const aLead = (scene) => newLead(scene);

export const aNewStatus = ({ admin, newName, secrets }) =>
  idOf(admin.post('/statuses', { name: newName(secrets.organisation) }));

export const aStatus = reused(aNewStatus);

export const SHIFT = { workdays: [1, 2, 3, 4, 5], start: '08:00', end: '16:30' };

export const aSchedule = ({ admin, newName, secrets }) =>
  idOf(admin.post('/schedules', { name: newName(secrets.organisation), ...SHIFT }));

export const repeatable = (body) => ({ ...body, clientId: randomUUID() });
