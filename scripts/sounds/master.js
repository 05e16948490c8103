import { aroundEach, loudness, truePeaks } from './loudness.js';
import { ease, range, toSamples } from './synth.js';

const TARGET_LUFS = -10;
const CEILING = 10 ** (-0.6 / 20);
const REACH = toSamples(0.006);
const MOST_DRIVE = 12;

/** A smooth curve that is nowhere below the wave. */
function outline(samples) {
  const held = aroundEach(truePeaks(samples), REACH, (most, peak) => Math.max(most, peak));
  const weights = range(2 * REACH + 1).map((tap) => ease(1 - Math.abs(tap / REACH - 1)) / REACH);
  return aroundEach(held, REACH, (sum, peak, tap) => sum + peak * weights[tap]);
}

/** Both ends reach zero, so there is no click even where a player pauses between repeats. */
const fadeEnds = (samples) =>
  samples.map(
    (sample, i) =>
      sample * ease(i / toSamples(0.003)) * ease((samples.length - 1 - i) / toSamples(0.012))
  );

/**
 * Brings a loop to the common loudness. It bends the wave's outline under the ceiling and leaves
 * the wave's own shape alone, since bending that would add overtones that alias.
 */
export function master(mix) {
  const samples = fadeEnds(mix);
  const heights = outline(samples);
  const tallest = heights.reduce((most, height) => Math.max(most, height));
  const driven = (drive) =>
    samples.map((sample, i) =>
      sample ? (sample / heights[i]) * CEILING * Math.tanh((drive * heights[i]) / tallest) : 0
    );

  let [low, high] = [0, MOST_DRIVE];
  if (loudness(driven(high)) < TARGET_LUFS) {
    throw new Error(`It cannot reach ${TARGET_LUFS} LUFS. Give it longer notes or shorter rests.`);
  }
  while (high - low > 1e-5) {
    const middle = (low + high) / 2;
    if (loudness(driven(middle)) < TARGET_LUFS) low = middle;
    else high = middle;
  }
  return driven(high);
}
