import { readFileSync, readdirSync } from 'node:fs';
import { projectPath } from '../expo.js';

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

export const readIonicons = (file) =>
  readFileSync(new URL(import.meta.resolve(`${IONICONS}/${file}`)));

/** The code of each icon whose name the app's source quotes, with the outline of a filled one. */
export function usedGlyphs() {
  const quoted = new Set(
    readdirSync(projectPath('mobile/src'), { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .map((file) => readFileSync(projectPath(`mobile/src/${file}`), 'utf8'))
      .flatMap((source) => source.match(/(?<=['"])[a-z\d-]+(?=['"])/g)),
  );
  const all = Object.entries(JSON.parse(readIonicons('glyphmaps/Ionicons.json')));
  return Object.fromEntries(
    all.filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, ''))),
  );
}
