import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { formatDate, formatTime, joinDetails } from '../../../common/format';
import type { Register, RegisterEdit } from '../../api/register';
import { PullToRefresh, Row, screenStyles, SectionLabel } from '../../components';
import { GroupedListItem } from '../../components/GroupedListItem';
import { useAccount } from '../../hooks/useAccount';
import { getCurrentLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { AmountRow } from './AmountRow';
import { describeEdit, MOVEMENT_TILES } from './describeRegister';
import type { Movement } from './movements';

interface Section {
  key: 'movements' | 'edits';
  data: (Movement | RegisterEdit)[];
}

function describeMovement(movement: Movement, register: Register, time: string, t: TFunction) {
  if (movement.subject === 'serviceRecord') {
    const { method, serviceName, customerName, ticketCode } = movement.record;
    const details = joinDetails(time, customerName || ticketCode, t(`money.methods.${method}`));
    return { ...MOVEMENT_TILES[method], title: serviceName, details };
  }
  if (movement.subject === 'cashMove') {
    const { type, memberName, note } = movement.move;
    const recipient = memberName && t('register.cashMove.recipient', { name: memberName });
    const details = joinDetails(time, recipient, note);
    return { ...MOVEMENT_TILES[type], title: t(`register.subjects.${type}`), details };
  }
  const { subject } = movement;
  const details = joinDetails(time, subject === 'openingFloat' ? register.openedByName : null);
  return { ...MOVEMENT_TILES[subject], title: t(`register.subjects.${subject}`), details };
}

function getBadge({ isPending, isEdited }: Movement, t: TFunction): string | undefined {
  if (isPending) {
    return t('register.badges.pending');
  }
  return isEdited ? t('register.badges.edited') : undefined;
}

interface MovementListProps {
  register: Register;
  movements: Movement[];
  header: ReactElement;
  /** Must keep its identity between renders, or every row re-renders. */
  onPressMovement(id: string): void;
  onRefresh(): unknown;
}

/** The register's movements, then the log of who changed what. */
export function MovementList({
  register,
  movements,
  header,
  onPressMovement,
  onRefresh,
}: MovementListProps) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const sections: Section[] = [
    { key: 'movements', data: movements },
    { key: 'edits', data: register.edits },
  ];

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      stickySectionHeadersEnabled={false}
      initialNumToRender={15}
      contentContainerStyle={screenStyles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel label={t(`register.sections.${section.key}`)} />
        </View>
      )}
      renderItem={({ item, index, section }) => {
        const position = { isFirst: index === 0, isLast: index === section.data.length - 1 };
        const time = formatTime(item.createdAt, timeZone);
        if ('authorName' in item) {
          const { title, details } = describeEdit(item, t);
          const date = formatDate(item.createdAt, timeZone, getCurrentLanguage(), 'short');
          return (
            <GroupedListItem {...position}>
              <Row label={title} hint={`${details}\n${joinDetails(date, time)}`} />
            </GroupedListItem>
          );
        }
        return (
          <AmountRow
            {...position}
            {...describeMovement(item, register, time, t)}
            id={item.id}
            amountCents={item.amountCents}
            badge={getBadge(item, t)}
            onPress={onPressMovement}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
