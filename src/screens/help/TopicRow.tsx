import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import type { Topic } from './topics';

export function TopicRow({ topic: { id, icon }, onPress }: { topic: Topic; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={icon}
      label={t(`help.topics.${id}.title`)}
      hint={t(`help.topics.${id}.summary`)}
      onPress={onPress}
    />
  );
}
