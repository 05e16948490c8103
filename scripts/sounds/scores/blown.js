// Horns and pipes: notes that hold.
import { echoed, glide, harmonics, hz, loop, play, scatter, tone, wave } from '../synth.js';

/** A call on the horn's natural notes, each lipped up from just below. */
export function bugle() {
  const horn = (note, seconds) =>
    tone({
      pitch: (time) => glide(0.965, 1, time / 0.04) * hz(note) * (1 + 0.003 * wave(5.5, time)),
      seconds: seconds - 0.025,
      partials: harmonics([0.6, 1, 0.9, 0.65, 0.42, 0.26, 0.15, 0.08, 0.04]),
      attack: 0.02,
      release: 0.03,
    });
  const call = `A#4 - A#4 F5 - - D5 D5 D5 F5 - - A#4 - F4
                D5 - D5 A#4 - D5 F5 - - - - -`;
  return loop(3.6, echoed(play(call, 0.12, horn), [[0.09, 0.12]]));
}

/** A clock's two wooden pipes, with their breath. */
export function cuckoo() {
  const partials = [
    ...harmonics([1, 0.06, 0.2, 0.02, 0.04]),
    ...scatter(30, 0.8, 3.5).map((ratio) => [ratio, 0.012]),
  ];
  const pipe = (note, seconds) =>
    tone({
      pitch: (time) => hz(note) * glide(1.012, 0.985, time / seconds),
      seconds,
      partials,
      attack: 0.025,
      release: seconds / 2,
    });
  return loop(2.7, echoed(play('C6 - . G#5 - - - . . . '.repeat(3), 0.09, pipe), [[0.13, 0.1]]));
}

/** A motor horn that winds up with a growl and runs down again. */
export function klaxon() {
  const blast = (seconds) =>
    tone({
      pitch: (time) => glide(190, 395, time / 0.32) * glide(1, 0.72, (time - seconds + 0.2) / 0.2),
      seconds,
      partials: harmonics([0.15, 0.5, 0.9, 1, 0.7, 0.45, 0.55, 0.4, 0.25, 0.15, 0.1]).map(
        ([ratio, level]) => [ratio, level, (time) => 1 + 0.25 * wave(38, time)]
      ),
      attack: 0.02,
      release: 0.06,
    });
  return loop(2.8, [
    [0, blast(0.85)],
    [1.1, blast(1.35)],
  ]);
}

/** Full chords with octave and fifth stops, and a tremulant. */
export function organ() {
  const tremulant = (time) => 1 + 0.12 * wave(6, time);
  const stops = [1, 2, 3, 4, 6, 8].map((ratio) => [ratio, ratio ** -1.1, tremulant]);
  const pipe = (note, seconds) =>
    tone({
      pitch: hz(note),
      seconds: seconds - 0.03,
      partials: stops,
      attack: 0.03,
      release: 0.06,
    });
  const chords = 'A4+C#5+E5 - - B4+D5+G5 A4+D5+F#5 - C5+F5+A5 - B4+E5+G#5 - - - -';
  return loop(4.06, echoed(play(chords, 0.29, pipe), [[0.11, 0.2]]));
}
