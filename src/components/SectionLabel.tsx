import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

export function SectionLabel({ label, trailing }: { label: string; trailing?: ReactNode }) {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="section" color="textSecondary">
        {label}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: 2,
  },
});
