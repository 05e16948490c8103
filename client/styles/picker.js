import { Platform, StyleSheet } from 'react-native';
import { fieldStyle } from './form';

/** The picker is a wheel on iOS, and a field that opens a list elsewhere. */
export const PICKER_WIDTHS = Platform.select({
  web: { hour: 100, minute: 72, sound: 156 },
  default: { hour: 124, minute: 96, sound: 176 },
});

export default (theme) =>
  StyleSheet.create({
    picker: Platform.OS === 'ios' ? {} : fieldStyle(theme),
    wheel: { color: theme.text, fontSize: 18, height: 110 },
  });
