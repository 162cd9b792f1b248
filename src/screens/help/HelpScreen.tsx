import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { EmptyState, Header, Row, RowGroup, ScrollScreen, TextField } from '../../components';
import { showErrorToast } from '../../components/showErrorToast';
import { useAppDispatch, type AppThunk } from '../../store';
import { QuestionRow } from './QuestionRow';
import { matchesQuery } from './search';
import { TopicRow } from './TopicRow';
import { useTopics } from './topics';

const openPrivacyNotice: AppThunk = (_dispatch, _getState, { apiClient }) => {
  Linking.openURL(`${apiClient.serverUrl}/privacy`).catch(showErrorToast);
};

export function HelpScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const topics = useTopics().filter(({ id }) => {
    const { title, summary, steps } = t(`help.topics.${id}`, { returnObjects: true });
    return matchesQuery([title, summary, ...steps], query);
  });
  const questions = Object.values(t('help.questions', { returnObjects: true })).filter(
    ({ question, answer }) => matchesQuery([question, answer], query),
  );

  return (
    <ScrollScreen
      header={<Header leading="menu" title={t('help.title')} subtitle={t('help.subtitle')} />}
    >
      <TextField
        label={t('help.search')}
        placeholder={t('help.searchPlaceholder')}
        icon={Search}
        value={query}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={setQuery}
      />
      {topics.length > 0 && (
        <RowGroup title={t('help.guide')}>
          {topics.map((topic) => (
            <TopicRow
              key={topic.id}
              topic={topic}
              onPress={() => navigation.navigate('HelpTopic', { topicId: topic.id })}
            />
          ))}
        </RowGroup>
      )}
      {questions.length > 0 && (
        <RowGroup title={t('help.commonQuestions')}>
          {questions.map(({ question, answer }) => (
            <QuestionRow key={question} question={question} answer={answer} />
          ))}
        </RowGroup>
      )}
      {topics.length + questions.length === 0 && (
        <EmptyState
          icon={Search}
          title={t('help.noResults.title')}
          message={t('help.noResults.message')}
          action={{ label: t('help.noResults.action'), onPress: () => setQuery('') }}
        />
      )}
      <RowGroup>
        <Row
          icon={ShieldCheck}
          tone="neutral"
          label={t('help.privacy.label')}
          hint={t('help.privacy.hint')}
          onPress={() => dispatch(openPrivacyNotice)}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
