import { mean } from '../loudness.js';
import { RATE, range, toSamples } from '../synth.js';

/** The power at one frequency, in cycles a sample (Goertzel's recurrence). */
function powerAt(samples, cycles) {
  const turn = 2 * Math.cos(2 * Math.PI * cycles);
  let last = 0;
  let before = 0;
  for (let i = 0; i < samples.length; i += 1) {
    const next = samples[i] + turn * last - before;
    before = last;
    last = next;
  }
  return Math.max(0, last * last + before * before - turn * last * before);
}

const frames = (samples, size, hop) =>
  range(Math.floor((samples.length - size) / hop) + 1).map((i) =>
    samples.subarray(i * hop, i * hop + size)
  );

const tapered = (frame) =>
  frame.map((value, i) => value * Math.sin((Math.PI * i) / frame.length) ** 2);

const FRAME = 512;

/** The sound's average power at evenly spaced frequencies, as `[Hz, power]`. */
export function spectrum(samples) {
  const pieces = frames(samples, FRAME, FRAME / 2).map(tapered);
  return range(FRAME / 2).map((bin) => [
    (bin * RATE) / FRAME,
    mean(pieces.map((piece) => powerAt(piece, bin / FRAME))),
  ]);
}

export function shareBetween(powers, lowHz, highHz) {
  const inside = powers.map(([hz, power]) => (hz >= lowHz && hz <= highHz ? power : 0));
  return mean(inside) / mean(powers.map(([, power]) => power));
}

export const LEVEL_SECONDS = 0.01;

/** The RMS level of each hundredth of a second. */
export function levels(samples) {
  const size = toSamples(LEVEL_SECONDS);
  return frames(samples, size, size).map((frame) => Math.sqrt(mean(frame.map((x) => x * x))));
}

/** How strongly the looping sound pulses at each rate up to 32 a second. */
export function pulses(samples) {
  const once = levels(samples);
  const average = mean(once);
  const looped = tapered(range(1200).map((i) => once[i % once.length] - average));
  return range(640).map((step) => Math.sqrt(powerAt(looped, (step / 20) * LEVEL_SECONDS)));
}

/** The cosine between two lists: 1 for the same shape, 0 for nothing in common. */
export function likeness(a, b) {
  const dot = (x, y) => mean(x.map((value, i) => value * y[i]));
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
}
