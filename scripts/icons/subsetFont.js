/** Writes a copy of an icon font that holds only the app's glyphs. client/metro.config.js runs it. */
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import subsetFont from 'subset-font';
import writeFileAtomic from 'write-file-atomic';

const [source, target] = process.argv.slice(2);
const glyphs = JSON.parse(
  readFileSync(new URL('../../client/constants/glyphs.json', import.meta.url))
);
const text = String.fromCodePoint(...Object.values(glyphs).map((hex) => parseInt(hex, 16)));

mkdirSync(dirname(target), { recursive: true });
await writeFileAtomic(target, await subsetFont(readFileSync(source), text));
