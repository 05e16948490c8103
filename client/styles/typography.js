import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    title: { color: theme.text, fontSize: 44, fontWeight: 'bold' },
    heading: { color: theme.text, fontSize: 22, fontWeight: 'bold' },
    time: { color: theme.text, fontSize: 24, fontVariant: ['tabular-nums'] },
    name: { color: theme.text, fontSize: 18, fontWeight: 'bold' },
    label: { color: theme.text, fontSize: 18 },
    body: { color: theme.text, fontSize: 16 },
    note: { color: theme.mutedText, fontSize: 15 },
    error: { color: theme.danger, fontSize: 15, fontWeight: 'bold' },
  });
