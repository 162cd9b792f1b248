import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PickedImage } from '../../adapters';
import { useUpdateBusinessMutation } from '../../api/business';
import { toApiError } from '../../api/errors';
import { useDeleteLogoMutation, useUploadLogoMutation } from '../../api/logo';
import { Card, FormScreen, FormTextField, Header, showToast } from '../../components';
import {
  businessNameSchema,
  colorHexSchema,
  ColorPicker,
  LogoPicker,
  parseColorHex,
  TimeZoneField,
} from '../../components/business';
import { useChangedValues, useSubmit } from '../../forms';
import { useAccount } from '../../hooks/useAccount';
import type { StackScreenProps } from '../../navigation/routes';
import { ThemeProvider, useTheme } from '../../theme';

const profileSchema = z.object({
  name: businessNameSchema,
  colorHex: colorHexSchema,
  timezone: z.string(),
  logo: z.custom<PickedImage | 'unchanged' | 'removed'>(),
});

/** The screen takes the chosen colour at once, as a preview. */
export function BusinessProfileScreen({ navigation }: StackScreenProps<'BusinessProfile'>) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { business } = useAccount();
  const [updateBusiness] = useUpdateBusinessMutation();
  const [uploadLogo] = useUploadLogoMutation();
  const [deleteLogo] = useDeleteLogoMutation();
  const pickChangedValues = useChangedValues(business);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      name: business?.name,
      colorHex: business?.colorHex,
      timezone: business?.timezone,
      logo: 'unchanged',
    },
  });
  const { control, formState } = form;
  const previewColor = parseColorHex(useWatch({ control, name: 'colorHex' }));

  async function saveLogo({ base64Content }: PickedImage) {
    const { error } = await uploadLogo({ imageBase64: base64Content });
    if (error) {
      const apiError = toApiError(error);
      const code = apiError.fieldErrors.imageBase64;
      throw code ? { ...apiError, fieldErrors: { logo: code } } : apiError;
    }
  }

  const submitForm = useSubmit(form, async ({ logo, ...values }) => {
    if (logo === 'removed') {
      await deleteLogo().unwrap();
    } else if (logo !== 'unchanged') {
      await saveLogo(logo);
    }
    await updateBusiness(pickChangedValues(values)).unwrap();
    showToast({ title: t('common.saved'), tone: 'success' });
    navigation.goBack();
  });

  function getLogoUri(logo: z.infer<typeof profileSchema>['logo']) {
    if (logo === 'unchanged') {
      return business?.logoUrl;
    }
    return logo === 'removed' ? null : logo.previewUri;
  }

  return (
    <ThemeProvider scheme={scheme} brandColor={previewColor ?? business?.colorHex}>
      <FormScreen
        header={<Header leading="back" title={t('settings.profile.title')} />}
        submitLabel={t('common.save')}
        error={formState.errors.root?.message}
        isDirty={formState.isDirty}
        isSubmitting={formState.isSubmitting}
        onSubmit={submitForm}
      >
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('branding.businessName')}
            autoCapitalize="words"
          />
          <Controller
            control={control}
            name="logo"
            render={({ field, fieldState }) => (
              <LogoPicker
                uri={getLogoUri(field.value)}
                error={fieldState.error?.message}
                onPick={field.onChange}
                onRemove={() => field.onChange('removed')}
              />
            )}
          />
        </Card>
        <Card>
          <Controller
            control={control}
            name="colorHex"
            render={({ field: { value, onChange }, fieldState }) => (
              <ColorPicker value={value} error={fieldState.error?.message} onChange={onChange} />
            )}
          />
        </Card>
        <Card>
          <Controller
            control={control}
            name="timezone"
            render={({ field: { value, onChange }, fieldState }) => (
              <TimeZoneField value={value} error={fieldState.error?.message} onChange={onChange} />
            )}
          />
        </Card>
      </FormScreen>
    </ThemeProvider>
  );
}
