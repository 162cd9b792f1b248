import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useThemedStyles, type Theme } from '../theme';

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** Frames one row of a virtualized list, so that the rows together look like a `RowGroup`. */
export function GroupedListItem({ isFirst, isLast, children }: PropsWithChildren<GroupPosition>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    item: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  });
