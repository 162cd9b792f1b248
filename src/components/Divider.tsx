import { StyleSheet, View } from 'react-native';

import { useThemedStyles, type Theme } from '../theme';

export function Divider() {
  return <View style={useThemedStyles(createStyles).divider} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ divider: { height: 1, backgroundColor: colors.border } });
