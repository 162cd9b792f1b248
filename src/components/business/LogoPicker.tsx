import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters, type PickedImage } from '../../adapters';
import { spacing } from '../../theme';
import { BusinessLogo } from '../BusinessLogo';
import { Button } from '../Button';
import { Field } from '../Field';
import { IconButton } from '../IconButton';

interface LogoPickerProps {
  /** The saved logo's URL, or the `previewUri` of a picked image. */
  uri: string | null | undefined;
  error?: string;
  isLoading?: boolean;
  onPick(image: PickedImage): void;
  onRemove(): void;
}

export function LogoPicker({ uri, error, isLoading, onPick, onRemove }: LogoPickerProps) {
  const { t } = useTranslation();
  const { imagePicker } = useAdapters();
  const [hasPickerFailed, setHasPickerFailed] = useState(false);

  async function pickLogo() {
    setHasPickerFailed(false);
    const image = await imagePicker.pickImage().catch(() => setHasPickerFailed(true));
    if (image) {
      onPick(image);
    }
  }

  return (
    <Field
      label={t('common.optionalLabel', { label: t('branding.logo') })}
      hint={t('branding.logoHint')}
      error={hasPickerFailed ? t('branding.pickerFailed') : error}
    >
      <View style={styles.row}>
        <BusinessLogo uri={uri} />
        <Button
          label={t(uri ? 'branding.changeLogo' : 'branding.chooseLogo')}
          variant="secondary"
          isLoading={isLoading}
          onPress={pickLogo}
          style={styles.pickButton}
        />
        {!!uri && (
          <IconButton
            icon={Trash}
            label={t('branding.removeLogo')}
            isDisabled={isLoading}
            onPress={() => onRemove()}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pickButton: { flex: 1 },
});
