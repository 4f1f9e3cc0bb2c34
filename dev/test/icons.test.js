import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import { projectPath } from '../expo.js';
import { usedGlyphs } from '../icons/used.js';

test('the font holds the icons that the app names, as `npm run build:icons` makes it', () => {
  const built = JSON.parse(readFileSync(projectPath('mobile/assets/icons/glyphs.json')));
  assert.deepEqual(built, usedGlyphs());
});
