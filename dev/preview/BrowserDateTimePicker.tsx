import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../../src/adapters/types';
import { Button, Sheet } from '../../src/components';
import { useTheme } from '../../src/theme';

const INPUT_STYLE = { padding: 12, fontSize: 18 };

/** The browser's date or time input in a sheet. The input's accessible name is `mode`. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [draft, setDraft] = useState({ value, isValid: true });
  return (
    <Sheet
      title={t('common.select')}
      onClose={onDismiss}
      footer={
        <Button
          label={t('common.confirm')}
          isDisabled={!draft.isValid}
          onPress={() => onConfirm(draft.value)}
        />
      }
    >
      <input
        required
        aria-label={mode}
        type={mode}
        value={draft.value}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => setDraft({ value: target.value, isValid: target.validity.valid })}
        style={{ ...INPUT_STYLE, colorScheme: scheme }}
      />
    </Sheet>
  );
}
