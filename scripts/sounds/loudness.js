import { RATE, range, toSamples } from './synth.js';

function biquad(samples, [b0, b1, b2], [a0, a1, a2]) {
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  return samples.map((x) => {
    const y = (b0 * x + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2) / a0;
    x2 = x1;
    x1 = x;
    y2 = y1;
    y1 = y;
    return y;
  });
}

/** The bilinear transform of `high * s² + band * s / q + low` around a corner frequency. */
function section(cornerHz, q, [high, band, low] = [1, 1, 1]) {
  const k = Math.tan((Math.PI * cornerHz) / RATE);
  const [first, second] = [(band * k) / q, low * k * k];
  return [high + first + second, 2 * (second - high), high - first + second];
}

/** The two filters of ITU-R BS.1770: a shelf of +4 dB for the treble, and a bass cut. */
function kWeighted(samples) {
  const lift = 10 ** (4 / 20);
  const shelf = [1682, Math.SQRT1_2];
  const cut = [38.1, 0.5];
  const lifted = biquad(samples, section(...shelf, [lift, Math.sqrt(lift), 1]), section(...shelf));
  return biquad(lifted, section(...cut, [1, 0, 0]), section(...cut));
}

export const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The loudness in LUFS of the samples played as a loop, with BS.1770's relative gate. */
export function loudness(samples) {
  const powers = kWeighted(samples).map((sample) => sample * sample);
  const hop = toSamples(0.1);
  const tenths = range(Math.round(powers.length / hop)).map((i) =>
    mean(powers.subarray(i * hop, (i + 1) * hop))
  );
  const blocks = tenths.map((_, i) => mean(range(4).map((j) => tenths[(i + j) % tenths.length])));
  const gate = mean(blocks) / 10;
  return -0.691 + 10 * Math.log10(mean(blocks.filter((block) => block > gate)));
}

/** For each sample of a loop, `combine` folded over its neighbours up to `reach` away. */
export function aroundEach(samples, reach, combine) {
  const { length } = samples;
  return samples.map((_, i) => {
    let result = 0;
    for (let away = -reach; away <= reach; away += 1) {
      result = combine(result, samples[(i + away + length) % length], away + reach);
    }
    return result;
  });
}

const SINC_REACH = 16;
const sinc = (x) => Math.sin(Math.PI * x) / (Math.PI * x);

/** The wave's height from each sample to the next, which a player's resampler brings out. */
export function truePeaks(samples) {
  const between = [0.25, 0.5, 0.75].map((share) => {
    const taps = range(2 * SINC_REACH + 1)
      .map((tap) => tap - SINC_REACH - share)
      .map((x) => sinc(x) * sinc(x / (SINC_REACH + 1)));
    return aroundEach(samples, SINC_REACH, (sum, sample, tap) => sum + sample * taps[tap]);
  });
  return samples.map((sample, i) =>
    Math.max(Math.abs(sample), ...between.map((values) => Math.abs(values[i])))
  );
}
