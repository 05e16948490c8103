export const isAndroid = process.env.EXPO_OS === 'android';

/** A test of something that only one of the phones has. */
const testOn =
  (applies) =>
  (...definition) =>
    applies && test(...definition);

export const androidTest = testOn(isAndroid);
export const iosTest = testOn(!isAndroid);
