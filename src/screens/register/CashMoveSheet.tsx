import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatAmount, formatMoney } from '../../../common/money';
import type { TeamMember } from '../../api/members';
import type { CashMove } from '../../api/register';
import { ChoiceChips, FormTextField, IconTile, SegmentedControl } from '../../components';
import { MoneyField, positiveAmountSchema } from '../../components/money';
import { createOptionalTextSchema, hasChanges, useChangedValues, useSubmit } from '../../forms';
import { MOVEMENT_TILES } from './describeRegister';
import { FormSheet } from './FormSheet';
import { useRegisterChange } from './useRegisterChange';

export const CASH_MOVE_TYPES = ['withdrawal', 'advance'] as const;

const cashMoveSchema = z.object({
  type: z.enum(CASH_MOVE_TYPES),
  amountCents: positiveAmountSchema,
  note: createOptionalTextSchema(80),
  memberId: z.string().nullable(),
});

interface CashMoveSheetProps {
  /** The move to edit, or the draft of a new one. */
  move: CashMove;
  isNew: boolean;
  members: TeamMember[];
  onClose(): void;
}

export function CashMoveSheet({ move, isNew, members, onClose }: CashMoveSheetProps) {
  const { t } = useTranslation();
  const submitChange = useRegisterChange(onClose);
  const pickChangedValues = useChangedValues(move);
  const form = useForm({
    resolver: zodResolver(cashMoveSchema),
    defaultValues: {
      type: move.type,
      amountCents: isNew ? '' : formatAmount(move.amountCents),
      note: move.note,
      memberId: move.memberId,
    },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const { registerId } = move;

  const memberOptions = members.map(({ uid, displayName }) => ({ value: uid, label: displayName }));
  if (move.memberId && move.memberName && !members.some(({ uid }) => uid === move.memberId)) {
    memberOptions.push({ value: move.memberId, label: move.memberName });
  }

  const describeMove = (entry: CashMove) => ({
    name: t(`register.subjects.${entry.type}`),
    amount: formatMoney(entry.amountCents),
  });

  const submitForm = useSubmit(form, async (values) => {
    const memberId = values.type === 'advance' ? values.memberId : null;
    const memberName = memberOptions.find(({ value }) => value === memberId)?.label ?? null;
    const entry = { ...move, ...values, memberId, memberName };
    const changes = pickChangedValues({ ...values, memberId });
    if (isNew) {
      await submitChange(
        { action: 'addCashMove', registerId, entry },
        t('register.changes.added', describeMove(entry)),
      );
    } else if (hasChanges(changes)) {
      await submitChange(
        { action: 'editCashMove', registerId, entry, changes },
        t('register.changes.edited', describeMove(entry)),
      );
    } else {
      onClose();
    }
  });

  const deleteMove = () =>
    submitChange(
      { action: 'deleteCashMove', registerId, entry: move },
      t('register.changes.deleted', describeMove(move)),
    );

  return (
    <FormSheet
      form={form}
      title={t(`register.subjects.${type}`)}
      subtitle={t(`register.cashMove.hints.${type}`)}
      leading={<IconTile {...MOVEMENT_TILES[type]} />}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onDelete={isNew ? undefined : deleteMove}
      onClose={onClose}
    >
      {!isNew && (
        <SegmentedControl
          label={t('register.cashMove.type')}
          options={CASH_MOVE_TYPES.map((value) => ({
            value,
            label: t(`register.subjects.${value}`),
          }))}
          value={type}
          onChange={(value) => form.setValue('type', value, { shouldDirty: true })}
        />
      )}
      <MoneyField control={control} name="amountCents" label={t('money.amount')} />
      {type === 'advance' && memberOptions.length > 0 && (
        <Controller
          control={control}
          name="memberId"
          render={({ field }) => (
            <ChoiceChips
              label={t('common.optionalLabel', { label: t('register.cashMove.member') })}
              options={memberOptions}
              value={field.value}
              onChange={(memberId) => field.onChange(memberId === field.value ? null : memberId)}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('common.optionalLabel', { label: t('register.cashMove.note') })}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
