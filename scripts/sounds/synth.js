/** Enough for all that a phone's speaker plays well, and it leaves over 3 seconds a sound. */
export const RATE = 16000;

// Partials fade out between these, short of half the rate, so none aliases.
const FADE_FROM_HZ = 5500;
const TOP_HZ = 7000;
const TURN = 2 * Math.PI;

export const toSamples = (seconds) => Math.round(seconds * RATE);
export const range = (count) => Array.from({ length: count }, (_, index) => index);

/** Goes smoothly from 0 to 1 as `share` does, and stays there. */
export const ease = (share) => Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, share))) ** 2;
export const glide = (fromHz, toHz, share) => fromHz * (toHz / fromHz) ** ease(share);
export const wave = (perSecond, time) => Math.sin(TURN * perSecond * time);
export const decay = (seconds) => (time) => Math.exp(-time / seconds);

/** The frequency of a note such as `A4` or `F#5`. */
export function hz(note) {
  const semitones = 'C D EF G A B'.indexOf(note[0]) + (note[1] === '#' ? 1 : 0);
  return 440 * 2 ** (Number(note.at(-1)) - 4 + (semitones - 9) / 12);
}

/**
 * Adds up sine partials, each `[ratio to the pitch, level, shape]`. `pitch` is in Hz, or a
 * function of time; a shape is the partial's loudness as a function of time.
 */
export function tone({ pitch, seconds, partials = [[1, 1]], attack = 0.003, release = 0.015 }) {
  const samples = new Float64Array(toSamples(seconds));
  let phase = 0;
  for (let i = 0; i < samples.length; i += 1) {
    const time = i / RATE;
    const now = typeof pitch === 'function' ? pitch(time) : pitch;
    for (let k = 0; k < partials.length; k += 1) {
      const [ratio, level, shape] = partials[k];
      const room = ease((TOP_HZ - now * ratio) / (TOP_HZ - FADE_FROM_HZ));
      // Spread phases keep the peaks low, which lets the sound be louder.
      const offset = (Math.PI * k * k) / partials.length;
      samples[i] += level * room * (shape?.(time) ?? 1) * Math.sin(phase * ratio + offset);
    }
    samples[i] *= ease(time / attack) * ease((seconds - time) / release);
    phase += (TURN * now) / RATE;
  }
  return samples;
}

/** A struck or plucked note. Each mode is `[ratio, level, seconds to fall to 37%]`. */
export function struck(pitch, modes) {
  const seconds = 5 * Math.max(...modes.map(([, , ring]) => ring));
  const partials = modes.map(([ratio, level, ring]) => [ratio, level, decay(ring)]);
  return tone({ pitch, seconds, partials, attack: 0.002, release: seconds / 5 });
}

export const harmonics = (levels) => levels.map((level, index) => [index + 1, level]);

/** Ratios scattered between two bounds, the same on every run. Many together sound as noise. */
export function scatter(count, low, high) {
  let state = 20261;
  return range(count).map((index) => {
    state = (state * 48271) % 2147483647;
    return low * (high / low) ** ((index + state / 2147483647) / count);
  });
}

/**
 * Turns a line such as `C5 . E5+G5 -` into events, a word a step: `.` rests, `-` holds the note
 * before, and `+` joins a chord. `voice(name, seconds)` gives a note's samples.
 */
export function play(line, step, voice, level = 1) {
  const words = line.trim().split(/\s+/);
  return words.flatMap((word, index) => {
    if (word === '.' || word === '-') return [];
    let steps = 1;
    while (words[index + steps] === '-') steps += 1;
    return word.split('+').map((name) => [index * step, voice(name, steps * step), level]);
  });
}

/** The events, and each again for every `[delay, share of its level]`. */
export const echoed = (events, echoes) =>
  [[0, 1], ...echoes].flatMap(([delay, share]) =>
    events.map(([start, samples, level = 1]) => [start + delay, samples, level * share])
  );

/** Mixes `[start, samples, level]` events. What rings past the end carries on at the start. */
export function loop(seconds, events) {
  const mix = new Float64Array(toSamples(seconds));
  for (const [start, samples, level = 1] of events) {
    const first = toSamples(start);
    samples.forEach((sample, i) => {
      mix[(first + i) % mix.length] += sample * level;
    });
  }
  return mix;
}
