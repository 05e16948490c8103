// Beepers and signals.
import { ease, glide, harmonics, hz, loop, play, range, struck, tone, wave } from '../synth.js';

const SQUARE = harmonics([1, 0, 1 / 3, 0, 1 / 5, 0, 1 / 7, 0, 1 / 9]);

/** A low rasp, carried by the overtones that a small speaker can play. */
export function buzzer() {
  const partials = range(28).map((index) => [index + 4, 1 / (1 + ((index - 7) / 8) ** 2)]);
  const rasp = tone({ pitch: 140, seconds: 0.46, partials, attack: 0.006 });
  return loop(
    2.1,
    play('on on on', 0.7, () => rasp)
  );
}

/** A wristwatch's four quick beeps. */
export function digital() {
  const beep = tone({ pitch: 2048, seconds: 0.075, partials: SQUARE, release: 0.005 });
  return loop(
    2,
    play('on on on on . . . . on on on on', 0.125, () => beep)
  );
}

/** Spells WAKE, with the standard lengths and spaces. */
export function morse() {
  const key = (_, seconds) =>
    tone({
      pitch: 760,
      seconds,
      partials: harmonics([1, 0.2, 0.08]),
      attack: 0.006,
      release: 0.006,
    });
  const letters = ['.--', '.-', '-.-', '.'].map((code) =>
    [...code].map((sign) => (sign === '.' ? 'on' : 'on - -')).join(' . ')
  );
  return loop(2.8, play(letters.join(' . . . '), 0.07, key));
}

/** An old game console: a narrow pulse wave that leaps about in arpeggios. */
export function pixel() {
  const partials = range(11).map((k) => [k + 1, Math.sin(((k + 1) * Math.PI) / 4) / (k + 1)]);
  const blip = (note, seconds) => tone({ pitch: hz(note), seconds, partials, release: 0.008 });
  const line = `E5 B5 E6 B5 G6 - . . E5 B5 E6 B5 A6 - . . G5 D6 G6 D6 B6 - A6 -
                F#6 . D6 . A5 D6 E6 B6 E6 B6 E6 - - . . .`;
  return loop(2.4, play(line, 0.06, blip));
}

/** One long wail, then four yelps. */
export function siren() {
  const height = (time) => Math.abs(time < 2 ? wave(1 / 4, time) : wave(1 / 0.6, time - 2));
  const wail = tone({
    pitch: (time) => glide(680, 1480, height(time) ** 1.5),
    seconds: 3.3,
    partials: harmonics([1, 0.35, 0.3, 0.1]),
    attack: 0.12,
    release: 0.15,
  });
  return loop(3.3, [[0, wail]]);
}

/** A ping that hangs in the water, and its slightly flat return. */
export function sonar() {
  const ping = (pitch) =>
    struck(pitch, [
      [1, 1, 0.3],
      [1.006, 0.18, 0.4],
      [0.991, 0.1, 0.4],
      [2, 0.05, 0.08],
    ]);
  const [out, back] = [ping(1440), ping(1385)];
  return loop(3, [
    [0, out],
    [0.85, back, 0.3],
    [1.5, out],
    [2.35, back, 0.3],
  ]);
}

/** A desk phone's warble, in pairs of rings. */
export function telephone() {
  const pitch = (time) => 1020 + 270 * ease(0.5 + 2 * wave(16, time));
  const ring = tone({ pitch, seconds: 0.5, partials: SQUARE });
  return loop(
    1.8,
    play('on on', 0.68, () => ring)
  );
}
