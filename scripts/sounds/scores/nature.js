// Birds, insects and water.
import { echoed, glide, harmonics, loop, range, struck, tone, wave } from '../synth.js';

const repeated = (start, count, every, samples, level) =>
  range(count).map((index) => [start + index * every, samples, level]);

/** Rising whistles, falling chips, a warble and a trill. */
export function birdsong() {
  const whistle = (seconds, pitch) =>
    tone({ pitch, seconds, partials: harmonics([1, 0.06]), attack: 0.012, release: seconds / 3 });
  const slide = (seconds, from, to) => whistle(seconds, (time) => glide(from, to, time / seconds));
  const warble = whistle(0.42, (time) => glide(2300, 3000, time / 0.42) + 260 * wave(24, time));
  const song = [
    ...repeated(0, 2, 0.3, slide(0.2, 1900, 3300)),
    ...repeated(0.68, 4, 0.11, slide(0.07, 3900, 2400), 0.8),
    [1.3, warble],
    [1.92, slide(0.26, 3200, 2000)],
    ...repeated(2.3, 9, 0.06, slide(0.045, 2700, 3600), 0.7),
    [2.95, slide(0.3, 1750, 2900)],
  ];
  return loop(3.6, echoed(song, [[0.14, 0.1]]));
}

/** A near cricket, and a farther one at its own pace. */
export function crickets() {
  const chirp = (pitch, strokes) => {
    const stroke = tone({
      pitch: (time) => pitch - 3000 * time,
      seconds: 0.026,
      attack: 0.005,
      release: 0.01,
    });
    return loop(strokes * 0.034, repeated(0, strokes, 0.034, stroke));
  };
  return loop(2.94, [
    ...repeated(0, 7, 0.42, chirp(3850, 5)),
    ...repeated(0.22, 6, 0.49, chirp(3400, 3), 0.55),
  ]);
}

/** Drips in a cistern. A drop's bubble rises in pitch as it dies. */
export function droplets() {
  const starts = [0, 0.31, 0.47, 0.88, 1.13, 1.24, 1.62, 1.97, 2.15, 2.29, 2.68, 2.9];
  const pitches = [820, 1250, 980, 640, 1480, 1100, 760, 1340, 900, 1620, 700, 1160];
  const drops = pitches.map((pitch, index) => [
    starts[index],
    struck((time) => pitch * (1 + 9 * time), [[1, 1, 0.04]]),
  ]);
  return loop(3.2, echoed(drops, [[0.17, 0.18]]));
}
