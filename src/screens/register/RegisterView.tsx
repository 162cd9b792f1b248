import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useGetMembersQuery } from '../../api/members';
import { changeRegisterWrite, type CashMove, type Register } from '../../api/register';
import { useGetServicesQuery } from '../../api/services';
import { Button, Notice, Screen, screenStyles } from '../../components';
import { useServerClock } from '../../features/connection';
import { usePendingEntries } from '../../features/outbox';
import { CASH_MOVE_TYPES, CashMoveSheet } from './CashMoveSheet';
import { CloseRegisterSheet } from './CloseRegisterSheet';
import { MOVEMENT_TILES } from './describeRegister';
import { MovementList } from './MovementList';
import { listMovements } from './movements';
import { MovementSheet } from './MovementSheet';
import { RegisterHeader } from './RegisterHeader';
import { ClosingResult, TakingsCard } from './RegisterTotals';

interface RegisterViewProps {
  register: Register;
  leading: 'menu' | 'back';
  /** Shown above the totals. */
  notices?: ReactNode;
  /** Shown in the bottom bar, before the button that closes an open register. */
  actions?: ReactNode;
  onRefresh(): unknown;
}

/** The screen of one register, today's or a past one. */
export function RegisterView({
  register,
  leading,
  notices,
  actions,
  onRefresh,
}: RegisterViewProps) {
  const { t } = useTranslation();
  const getServerTime = useServerClock();
  // Fetched here and not in the sheets, so that they are cached before the device goes offline.
  const { data: services = [] } = useGetServicesQuery();
  const { data: members = [] } = useGetMembersQuery();
  const [movementId, setMovementId] = useState<string | null>(null);
  const [draftMove, setDraftMove] = useState<CashMove | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  const pendingChanges = usePendingEntries(changeRegisterWrite)
    .map((entry) => entry.args)
    .filter((change) => change.registerId === register.id);
  const movements = listMovements(register, pendingChanges);
  const selectedMovement = movements.find(({ id }) => id === movementId);

  function startCashMove(type: CashMove['type']): void {
    setDraftMove({
      id: createUuid(),
      registerId: register.id,
      createdAt: new Date(getServerTime()).toISOString(),
      type,
      amountCents: 0,
      note: '',
      memberId: null,
      memberName: null,
      edited: false,
    });
  }

  const closeButton = register.state === 'open' && (
    <Button
      size="large"
      icon={Lock}
      label={t('register.closing.action')}
      style={screenStyles.mainAction}
      onPress={() => setIsClosing(true)}
    />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      {notices}
      {pendingChanges.length > 0 && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          message={t('register.pendingChanges', { count: pendingChanges.length })}
        />
      )}
      <ClosingResult register={register} />
      <TakingsCard register={register} />
      <View style={styles.cashMoveButtons}>
        {CASH_MOVE_TYPES.map((type) => (
          <Button
            key={type}
            variant="outline"
            icon={MOVEMENT_TILES[type].icon}
            label={t(`register.subjects.${type}`)}
            style={screenStyles.mainAction}
            onPress={() => startCashMove(type)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Screen
      header={<RegisterHeader register={register} leading={leading} />}
      footer={
        (actions || closeButton) && (
          <>
            {actions}
            {closeButton}
          </>
        )
      }
    >
      <MovementList
        register={register}
        movements={movements}
        header={listHeader}
        onPressMovement={setMovementId}
        onRefresh={onRefresh}
      />
      {selectedMovement && (
        <MovementSheet
          registerId={register.id}
          movement={selectedMovement}
          services={services}
          members={members}
          onClose={() => setMovementId(null)}
        />
      )}
      {draftMove && (
        <CashMoveSheet
          move={draftMove}
          isNew
          members={members}
          onClose={() => setDraftMove(null)}
        />
      )}
      {isClosing && (
        <CloseRegisterSheet
          register={register}
          hasPendingChanges={pendingChanges.length > 0}
          onClose={() => setIsClosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: 10 },
  cashMoveButtons: { flexDirection: 'row', gap: 10 },
});
