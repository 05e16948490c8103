import { StyleSheet } from 'react-native';
import { GUTTER } from '../constants/layout';

export default (theme) =>
  StyleSheet.create({
    screen: { backgroundColor: theme.background, flex: 1 },
    story: {
      alignItems: 'center',
      flexGrow: 1,
      gap: 10,
      justifyContent: 'center',
      padding: GUTTER,
    },
    time: { fontSize: 56, fontVariant: ['tabular-nums'], textAlign: 'center' },
    title: { alignSelf: 'stretch', fontSize: 32, textAlign: 'center' },
    longTitle: { fontSize: 22 },
    elapsed: { color: theme.mutedText, fontVariant: ['tabular-nums'] },
    queue: { paddingTop: 12, textAlign: 'center' },
    notice: { paddingBottom: 8, paddingHorizontal: GUTTER, textAlign: 'center' },
    snoozeHeading: { paddingBottom: 6, paddingTop: 6, textAlign: 'center' },
    snoozes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 12 },
    snooze: { flexGrow: 1, paddingHorizontal: 4, paddingVertical: 8 },
    stop: { margin: 12, marginBottom: GUTTER, marginTop: 32, minHeight: 96, paddingHorizontal: 4 },
    stopLabel: { fontSize: 34 },
  });
