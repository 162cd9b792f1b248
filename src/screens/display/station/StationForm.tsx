import { zodResolver } from '@hookform/resolvers/zod';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  addEstimate,
  findChosenQueue,
  listOpenQueues,
  STATION_IDLE_TIMEOUT_MS,
  type IssuedTicket,
  type StationSnapshot,
} from '../../../../common/display';
import { joinDetails } from '../../../../common/format';
import {
  Card,
  ChoiceChips,
  FormTextField,
  Notice,
  RowGroup,
  SubmitButton,
  SwitchRow,
  Text,
} from '../../../components';
import { issueStationTicket } from '../../../features/displayMode';
import { useSubmit } from '../../../forms';
import { CUSTOMER_NAME_INPUT_PROPS } from '../../../forms/customerInputProps';
import { customerNameSchema } from '../../../forms/customerSchemas';
import { useAppDispatch } from '../../../store';
import { radius, spacing } from '../../../theme';
import { describeWait } from '../describeWait';

const stationSchema = z.object({
  queueId: z.string().nullable(),
  name: customerNameSchema,
  priority: z.boolean(),
});

interface StationFormProps {
  snapshot: StationSnapshot;
  token: string;
  onIssued(ticket: IssuedTicket): void;
  /** Called when a started form has been left alone. Memoize it. */
  onIdle(): void;
}

export function StationForm({ snapshot, token, onIssued, onIdle }: StationFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(stationSchema),
    defaultValues: { queueId: null, name: '', priority: false },
  });
  const { control, formState } = form;
  const { isDirty, isSubmitted, isSubmitting } = formState;
  const [queueId, name, priority] = useWatch({ control, name: ['queueId', 'name', 'priority'] });
  const queue = findChosenQueue(snapshot.queues, queueId);

  const submitForm = useSubmit(form, async (values) => {
    if (queue) {
      const ticket = await dispatch(issueStationTicket(token, { ...values, queueId: queue.id }));
      onIssued(addEstimate(ticket, queue));
    }
  });

  useEffect(() => {
    if (isSubmitting || !(isDirty || isSubmitted)) {
      return undefined;
    }
    const timer = setTimeout(onIdle, STATION_IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [queueId, name, priority, isDirty, isSubmitted, isSubmitting, onIdle]);

  const waitParts = queue && [
    queue.waitingCount === 0
      ? t('board.empty.title')
      : t('display.station.waitingCount', { waitingCount: queue.waitingCount }),
    describeWait(snapshot, queue),
  ];

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="display">
        {t('display.station.title')}
      </Text>
      {snapshot.queues.length > 1 && (
        <ChoiceChips
          label={t('display.station.queue')}
          options={listOpenQueues(snapshot.queues).map((item) => ({
            value: item.id,
            label: item.name,
          }))}
          value={queue?.id}
          error={isSubmitted && !queue ? t('display.station.queueRequired') : undefined}
          onChange={(value) => form.setValue('queueId', value, { shouldDirty: true })}
        />
      )}
      <Notice tone="brand" icon={Clock} message={waitParts && joinDetails(...waitParts)} />
      <FormTextField
        control={control}
        name="name"
        label={t('display.station.name')}
        {...CUSTOMER_NAME_INPUT_PROPS}
        enterKeyHint="done"
      />
      <RowGroup>
        <SwitchRow
          icon={Accessibility}
          tone="info"
          label={t('board.form.priority')}
          hint={t('display.station.priorityHint')}
          value={priority}
          onChange={(value) => form.setValue('priority', value, { shouldDirty: true })}
        />
      </RowGroup>
      <SubmitButton control={control} label={t('display.station.submit')} onPress={submitForm} />
      {!snapshot.business.displayCodesOnly && (
        <Text variant="hint" color="textSecondary" isCentered>
          {t('display.station.displayNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.hero },
});
