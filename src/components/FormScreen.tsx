import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { ScrollScreen } from './ScrollScreen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  submitLabel: string;
  /** Translated text of an error that belongs to no field. It stays visible above the button. */
  error?: string;
  /** When true, leaving asks first, except during a submit: `onSubmit` may navigate away. */
  isDirty: boolean;
  isSubmitting: boolean;
  onSubmit(): void;
}

export function FormScreen({
  header,
  submitLabel,
  error,
  isDirty,
  isSubmitting,
  onSubmit,
  children,
}: FormScreenProps) {
  return (
    <>
      <ScrollScreen
        header={header}
        footer={
          <View style={styles.footer}>
            <Notice message={error} />
            <Button
              label={submitLabel}
              size="large"
              isLoading={isSubmitting}
              onPress={() => onSubmit()}
            />
          </View>
        }
      >
        {children}
      </ScrollScreen>
      <UnsavedChangesGuard isEnabled={isDirty && !isSubmitting} />
    </>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } });
