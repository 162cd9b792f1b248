import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Header,
  Notice,
  RowGroup,
  screenStyles,
  ScrollScreen,
  Text,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import type { StackScreenProps } from '../../navigation/routes';
import { radius, spacing, useThemedStyles, type Theme } from '../../theme';
import { TopicPhoto } from './TopicPhoto';
import { TopicRow } from './TopicRow';
import { useTopics } from './topics';

export function HelpTopicScreen({ navigation, route }: StackScreenProps<'HelpTopic'>) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { business, isOwner } = useAccount();
  const { topicId } = route.params;
  const topics = useTopics();
  const topicIndex = topics.findIndex(({ id }) => id === topicId);
  const { area, module } = topics[topicIndex] ?? {};
  const nextTopic = topics[topicIndex + 1];
  const isModuleOff = module !== undefined && !business?.modules[module];
  const { title, summary, steps } = t(`help.topics.${topicId}`, { returnObjects: true });

  const areaButton = area && (
    <Button
      label={t('help.openArea', { area: t(area.labelKey) })}
      size="large"
      style={screenStyles.mainAction}
      onPress={() => navigation.popTo('Drawer', { screen: area.name })}
    />
  );

  const settingsButton = isOwner && (
    <Button
      label={t('help.openArea', { area: t('settings.title') })}
      size="large"
      style={screenStyles.mainAction}
      onPress={() => navigation.popTo('Drawer', { screen: 'Settings' })}
    />
  );

  return (
    <ScrollScreen
      header={<Header leading="back" title={title} subtitle={summary} />}
      footer={isModuleOff ? settingsButton : areaButton}
    >
      {isModuleOff && <Notice tone="info" message={t('help.moduleOff')} />}
      <TopicPhoto topicId={topicId} />
      <Card role="list">
        {steps.map((step, index) => (
          <View key={step} accessible role="listitem" style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="label" color="brand">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Card>
      {nextTopic && (
        <RowGroup title={t('help.nextTopic')}>
          <TopicRow
            topic={nextTopic}
            onPress={() => navigation.replace('HelpTopic', { topicId: nextTopic.id })}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    stepNumber: {
      minWidth: 26,
      alignItems: 'center',
      padding: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.brandTint,
    },
    stepText: { flex: 1, paddingTop: 3 },
  });
