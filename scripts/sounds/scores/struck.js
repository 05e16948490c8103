// Bells, bars, strings and skins: notes that die away.
import { decay, ease, echoed, glide, hz, loop, play, scatter, struck, tone } from '../synth.js';

/** A voice from its modes, given as three rows. */
const instrument = ({ ratios, levels, rings }) => {
  const modes = ratios.map((ratio, index) => [ratio, levels[index], rings[index]]);
  return (note) => struck(hz(note), modes);
};

/** A warm chime climbs twice, and each climb ends in three calls on its top note. */
export function sunrise() {
  const chime = instrument({
    ratios: [1, 2, 3, 4],
    levels: [1, 0.4, 0.14, 0.06],
    rings: [0.26, 0.2, 0.12, 0.06],
  });
  const glow = (note, seconds) => tone({ pitch: hz(note), seconds, attack: 0.5, release: 0.5 });
  return loop(4.8, [
    ...play(
      `D5 F#5 A5 . B5 A5 D6 . E6 . E6 . E6 . . .
       E5 G5  B5 . D6 B5 E6 . F#6 . F#6 . F#6 . A5 .`,
      0.15,
      chime
    ),
    ...play('A4+D5 B4+D5', 2.4, glow, 0.09),
  ]);
}

/** A hammer rattles between two small bells. */
export function bedside() {
  const bell = instrument({
    ratios: [1, 1.51, 2.32],
    levels: [1, 0.45, 0.35],
    rings: [0.07, 0.04, 0.025],
  });
  return loop(2.4, play('C#7 E7 '.repeat(21), 0.047, bell));
}

export function bellTower() {
  // A church bell's hum, prime, minor third, fifth, octave and upper partials.
  const bell = instrument({
    ratios: [0.5, 1, 1.19, 1.5, 2, 2.003, 3.01, 4.16, 5.43],
    levels: [0.14, 0.5, 0.55, 0.15, 1, 0.3, 0.5, 0.3, 0.15],
    rings: [0.9, 0.6, 0.5, 0.3, 0.45, 0.6, 0.25, 0.15, 0.08],
  });
  return loop(5.04, play('D#5 C5 C#5 G#4 A#4 G#4 .', 0.72, bell));
}

/** Glassy runs that tumble down, each from a lower ledge. */
export function cascade() {
  const glass = instrument({ ratios: [1, 2.32], levels: [1, 0.2], rings: [0.07, 0.04] });
  const runs = `G#7 F#7 D#7 C#7 B6  G#6 F#6 D#6 C#6 B5  G#5 . . . . .
                D#7 C#7 B6  G#6 F#6 D#6 C#6 B5  G#5 F#5 D#5 . . . . .
                C#7 B6  G#6 F#6 D#6 C#6 B5  G#5 F#5 D#5 C#5 B4`;
  return loop(3.12, echoed(play(runs, 0.065, glass), [[0.195, 0.25]]));
}

export function doorbell() {
  const bar = instrument({
    ratios: [1, 1.004, 2.76, 5.4],
    levels: [1, 0.15, 0.4, 0.15],
    rings: [0.42, 0.42, 0.2, 0.05],
  });
  return loop(3.3, play('A5 . . F5 . . . . . . A5 . F5 . A5 . F5 . . . . .', 0.15, bar));
}

/** Drums tuned high, since a phone has no bass. */
export function drums() {
  const rattle = (count, level, ring) => scatter(count, 2, 11).map((ratio) => [ratio, level, ring]);
  const skin = (pitch, ring, extra) =>
    struck(
      (time) => glide(pitch * 1.35, pitch, time / 0.07),
      [[1, 1, ring], [1.59, 0.4, ring / 2], [2.14, 0.3, ring / 3], ...extra]
    );
  const kit = {
    low: skin(600, 0.11, rattle(20, 0.08, 0.012)),
    mid: skin(780, 0.09, rattle(20, 0.08, 0.012)),
    top: skin(1020, 0.07, rattle(20, 0.08, 0.012)),
    snare: skin(560, 0.04, rattle(120, 0.13, 0.06)),
  };
  const beat = `low . low mid snare . top mid low . mid low snare . snare .
                low . low mid snare . top top snare snare top top mid mid low .`;
  return loop(
    3.36,
    play(beat, 0.105, (name) => kit[name])
  );
}

/** Two strokes. The shimmer swells after the stroke, and the pitch sags as it fades. */
export function gong() {
  const bloom = (time) => (0.35 + ease(time / 0.4)) * decay(0.6)(time);
  const partials = [
    [1, 0.45, decay(1.1)],
    [2.02, 1, decay(1)],
    [2.035, 0.3, decay(1)],
    [2.93, 0.55, decay(0.8)],
    [4.21, 0.45, decay(0.6)],
    ...scatter(36, 3, 15).map((ratio) => [ratio, 0.5 / ratio, bloom]),
  ];
  const pitch = (time) => glide(292, 281, time / 1.2);
  const stroke = tone({ pitch, seconds: 3.6, partials, attack: 0.006, release: 1.2 });
  return loop(4.6, [
    [0, stroke],
    [2.3, stroke],
  ]);
}

/** Sweeps up the strings, each answered by two plucks. */
export function harp() {
  const string = instrument({
    ratios: [1, 2, 3, 4, 5, 6],
    levels: [1, 0.55, 0.3, 0.12, 0.08, 0.04],
    rings: [0.3, 0.18, 0.11, 0.08, 0.05, 0.04],
  });
  const sweeps = `A#4 D5 F5 G5  A#5 D6 F6 A6 . . . . G6 . . . D6 . . . . . . .
                  C5 D#5 G5 A#5 C6 D#6 G6 A#6 . . . . F6 . . . C6`;
  return loop(3.84, play(sweeps, 0.08, string));
}

/** Two thumbs in a lilting minor figure. A tine's overtone is far above its note, and brief. */
export function kalimba() {
  const tine = instrument({
    ratios: [1, 2, 5.9],
    levels: [1, 0.06, 0.5],
    rings: [0.2, 0.1, 0.035],
  });
  return loop(3.6, play('C#5 . G#5 E5 . B5 G#5 C#6 . B4 . F#5 D#5 . B5 G#5 E5 .', 0.2, tine));
}

export function marimba() {
  const bar = instrument({
    ratios: [1, 3.98, 9.2],
    levels: [1, 0.5, 0.2],
    rings: [0.11, 0.04, 0.012],
  });
  const line = 'C5 G5 G5 . E5 A5 . G5 C6 C6 . G5 D5 A5 A5 . F5 C6 . B5 G5 G5 D5 .';
  return loop(3, play(line, 0.125, bar));
}

/** A small waltz, high on the comb. */
export function musicBox() {
  const tooth = instrument({
    ratios: [1, 1.002, 2, 3.4],
    levels: [1, 0.25, 0.08, 0.25],
    rings: [0.3, 0.3, 0.1, 0.03],
  });
  return loop(4.68, [
    ...play('B6 . G6 D7 B6 . C7 . E7 A6 . C7 B6 G6 A6 F#6 . A6', 0.26, tooth),
    ...play('G5 D6 C6 E6 D6 C6', 0.78, tooth, 0.35),
  ]);
}
