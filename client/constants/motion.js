import { Easing } from 'react-native-reanimated';

/** Under reduced motion, Reanimated goes straight to the end of it. */
export const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

/** The second of a double tap, or a tap meant for what was there before, lands within this time. */
export const STRAY_TAP_MS = 500;
