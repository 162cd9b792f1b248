import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card, FormScreen, FormTextField, Header } from '../../components';
import { ColorPicker, LogoPicker, parseColorHex, TimeZoneField } from '../../components/business';
import { createNextFieldProps } from '../../forms';
import { ThemeProvider, useTheme } from '../../theme';
import { SignOutButton } from '../auth/SignOutButton';
import { BusinessPreview } from './BusinessPreview';
import { useOnboardingForm } from './useOnboardingForm';

/** On a shorter window, the preview and the keyboard would leave no room for the fields. */
const MIN_HEIGHT_FOR_PREVIEW = 700;

/** The whole screen takes the chosen colour, and its header shows the name and logo as typed. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const { scheme } = useTheme();
  const { form, submitForm } = useOnboardingForm();
  const { control, formState } = form;
  const [name, queueName, colorHex, logo] = useWatch({
    control,
    name: ['name', 'queueName', 'colorHex', 'logo'],
  });
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  return (
    <ThemeProvider scheme={scheme} brandColor={parseColorHex(colorHex)}>
      <FormScreen
        header={
          <Header leading="none" title={t('onboarding.title')} subtitle={t('onboarding.subtitle')}>
            {windowHeight >= MIN_HEIGHT_FOR_PREVIEW && (
              <BusinessPreview name={name} queueName={queueName} logoUri={logo?.previewUri} />
            )}
          </Header>
        }
        submitLabel={t('onboarding.submit')}
        error={
          formState.errors.root?.message ?? (hasFieldErrors ? t('common.checkFields') : undefined)
        }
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
            {...createNextFieldProps(form, 'queueName')}
          />
          <FormTextField
            control={control}
            name="queueName"
            label={t('onboarding.queueName')}
            hint={t('onboarding.queueNameHint')}
            enterKeyHint="done"
          />
        </Card>
        <Card>
          <Controller
            control={control}
            name="colorHex"
            render={({ field, fieldState }) => (
              <ColorPicker
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="logo"
            render={({ field, fieldState }) => (
              <LogoPicker
                uri={field.value?.previewUri}
                error={fieldState.error?.message}
                onPick={field.onChange}
                onRemove={() => field.onChange(null)}
              />
            )}
          />
        </Card>
        <Card>
          <Controller
            control={control}
            name="timezone"
            render={({ field, fieldState }) => (
              <TimeZoneField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <SignOutButton />
      </FormScreen>
    </ThemeProvider>
  );
}
