import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, SegmentedControl } from '../../components';
import { QueueList } from './QueueList';
import { ServiceList } from './ServiceList';
import { ServicePointList } from './ServicePointList';

const LISTS = { queues: QueueList, services: ServiceList, servicePoints: ServicePointList };
const LIST_NAMES = Object.keys(LISTS) as (keyof typeof LISTS)[];

/** Queues & Services. */
export function CatalogScreen() {
  const { t } = useTranslation();
  const [listName, setListName] = useState<keyof typeof LISTS>('queues');
  const List = LISTS[listName];
  return (
    <List
      header={
        <Header leading="menu" title={t('catalog.title')}>
          <SegmentedControl
            surface="header"
            label={t('catalog.title')}
            options={LIST_NAMES.map((value) => ({ value, label: t(`catalog.${value}.tab`) }))}
            value={listName}
            onChange={setListName}
          />
        </Header>
      }
    />
  );
}
