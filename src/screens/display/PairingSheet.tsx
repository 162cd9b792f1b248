import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useGetBoardQuery } from '../../api/board';
import { usePairDisplayMutation } from '../../api/displays';
import {
  FormTextField,
  Row,
  RowGroup,
  Sheet,
  showToast,
  SubmitButton,
  Text,
} from '../../components';
import {
  createNextFieldProps,
  createOptionalTextSchema,
  useSubmit,
  withMessage,
} from '../../forms';
import { DISPLAY_ICONS, DISPLAY_KINDS } from './displayKinds';

// A typo that is caught here doesn't use up one of the business's attempts.
const pairingSchema = z.object({
  userCode: z
    .string()
    .refine(
      (code) => code.replace(/[^a-z]/gi, '').length === 8,
      withMessage('display.pairing.codeInvalid'),
    ),
  name: createOptionalTextSchema(40),
});

export function PairingSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [pairDisplay] = usePairDisplayMutation();
  // The pages are served from the host of the queues' links.
  const host = useGetBoardQuery().data?.queues[0]?.publicUrl.split('/')[2];
  const form = useForm({
    resolver: zodResolver(pairingSchema),
    defaultValues: { userCode: '', name: '' },
  });
  const submitForm = useSubmit(form, async (values) => {
    const { kind } = await pairDisplay(values).unwrap();
    onClose();
    showToast({ title: t('display.pairing.done', { kind: t(`display.kinds.${kind}`) }) });
  });

  return (
    <Sheet
      title={t('display.pairing.title')}
      onClose={onClose}
      footer={
        <SubmitButton
          control={form.control}
          label={t('display.pairing.submit')}
          onPress={submitForm}
        />
      }
    >
      {!!host && (
        <>
          <Text color="textSecondary">{t('display.pairing.message')}</Text>
          <RowGroup>
            {DISPLAY_KINDS.map((kind) => (
              <Row
                key={kind}
                icon={DISPLAY_ICONS[kind]}
                label={`${host}/${kind}`}
                hint={t(`display.kinds.${kind}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <FormTextField
        control={form.control}
        name="userCode"
        label={t('display.pairing.code')}
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...createNextFieldProps(form, 'name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.optionalLabel', { label: t('display.pairing.name') })}
        placeholder={t('display.pairing.namePlaceholder')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
