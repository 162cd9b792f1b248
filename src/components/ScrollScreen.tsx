import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { PullToRefresh } from './PullToRefresh';
import { Screen, screenStyles, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh. Pass a query's `refetch`. */
  onRefresh?(): unknown;
}

/** A `Screen` with a padded, scrolling column of bounded content. */
export function ScrollScreen({ onRefresh, children, ...screenProps }: ScrollScreenProps) {
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[screenStyles.content, styles.content]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
