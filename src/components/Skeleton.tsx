import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radius, sizes, spacing, useTheme } from '../theme';
import { RowGroup } from './RowGroup';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses the `SkeletonBlock`s inside it, and tells screen readers that content is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}>
        {children}
      </Animated.View>
    </View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({ height, width, borderRadius = radius.tile }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius, backgroundColor: colors.border }} />;
}

/** The shape of a `RowGroup`. Use it inside a `Skeleton`. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={sizes.tile} height={sizes.tile} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={12} />
            <SkeletonBlock width="35%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

/** The shape of a form's labelled fields. Use it inside a `Skeleton`. */
export function SkeletonFields({ fieldCount = 5 }: { fieldCount?: number }) {
  return Array.from({ length: fieldCount }, (_, index) => (
    <View key={index} style={styles.field}>
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock height={sizes.input} borderRadius={radius.control} />
    </View>
  ));
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  field: { gap: spacing.sm, paddingVertical: spacing.xs },
  lines: { flex: 1, gap: spacing.sm },
});
