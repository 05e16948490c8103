import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';
import { FILE_IDS, FOLDER, render } from './render.js';
import { RATE } from './synth.js';

for (const id of FILE_IDS) {
  const file = new wavefile.WaveFile();
  file.fromScratch(1, RATE, '16', render(id));
  writeFileSync(new URL(`${id}.wav`, FOLDER), file.toBuffer());
}
