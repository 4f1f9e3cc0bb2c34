// The whole font is 390 KB, and the app draws about a tenth of it.
import { writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { projectPath } from '../expo.js';
import { readIonicons, usedGlyphs } from './used.js';

const glyphs = usedGlyphs();
const characters = String.fromCodePoint(...Object.values(glyphs));
const font = await subsetFont(readIonicons('Fonts/Ionicons.ttf'), characters);

writeFileSync(projectPath('mobile/assets/icons/ionicons.ttf'), font);
writeFileSync(
  projectPath('mobile/assets/icons/glyphs.json'),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
