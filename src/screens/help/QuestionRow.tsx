import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, RowLabel, Text, Touchable } from '../../components';
import { sizes, spacing } from '../../theme';

export function QuestionRow({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.question}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowLabel label={question} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  question: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  answer: { paddingBottom: spacing.lg },
});
