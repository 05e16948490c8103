import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loudness, truePeaks } from './loudness.js';
import { RATE } from './synth.js';

const sine = (hz, phase = 0) =>
  Float64Array.from({ length: RATE }, (_, i) => Math.sin((2 * Math.PI * hz * i) / RATE + phase));

// What FFmpeg's ebur128 filter reads for full-scale sines at 48 kHz.
for (const [hz, lufs] of [
  [300, -3.8],
  [997, -3.0],
  [2000, -0.6],
  [4000, 0.3],
]) {
  test(`a full-scale sine of ${hz} Hz measures ${lufs} LUFS`, () => {
    const measured = loudness(sine(hz));
    assert.ok(Math.abs(measured - lufs) < 0.2, `${measured}`);
  });
}

test('a peak that falls between samples is found', () => {
  const samples = sine(RATE / 4, Math.PI / 4);
  assert.ok(Math.max(...samples) < 0.71);
  assert.ok(Math.abs(Math.max(...truePeaks(samples)) - 1) < 0.01);
});
