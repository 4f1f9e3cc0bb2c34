import { importFile, uploadFile } from '../imports.js';
import { ANY_MANAGER, THEIR_ADMIN, THEIR_MANAGERS, about, example } from './example.js';
import { aStatus, personalIdOf, reused } from './records.js';

const THE_IMPORTER = ['supervisor'];

const fileOf = (name) =>
  `Name,Email,Status,Owner\n${name},kim@example.com,Warm,Kit\n${name},not an email,Warm,Kit\n`;
const secretFile = ({ newName, secrets }) => fileOf(newName(secrets.personal));

const aPreview = (scene) => personalIdOf(scene, uploadFile(scene.supervisor, secretFile(scene)));
const aNewImport = (scene) => personalIdOf(scene, importFile(scene.supervisor, secretFile(scene)));
const anImport = reused(aNewImport);

const mapping = (makePreview) => async (scene) => ({
  id: await makePreview(scene),
  body: {
    columns: { 1: 'email' },
    statuses: { Warm: await aStatus(scene) },
    owners: { Kit: scene.employee.id },
    ownerId: scene.employee.id,
  },
});

export const importExamples = [
  example('GET /lead-imports', ANY_MANAGER),
  example('POST /lead-imports', ANY_MANAGER, () => ({
    query: { filename: 'leads.csv' },
    body: Buffer.from(fileOf('Kim King')),
  })),
  example('GET /lead-imports/:id', THEIR_MANAGERS, about(anImport)),
  example('PATCH /lead-imports/:id', THE_IMPORTER, mapping(reused(aPreview))),
  example('POST /lead-imports/:id/commit', THE_IMPORTER, mapping(aPreview)),
  example('GET /lead-imports/:id/refused', THEIR_MANAGERS, about(anImport)),
  example('POST /lead-imports/:id/undo', THEIR_ADMIN, about(aNewImport)),
];
