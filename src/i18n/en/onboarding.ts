import type { onboarding as source } from '../pt-BR/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof source> = {
  title: 'Set up your business',
  subtitle: 'You can change all of this later.',
  queueName: 'First queue name',
  queueNameHint: 'For example: Haircut, Consultation or Counter.',
  previewName: 'Your business',
  previewQueue: 'Queue: {{queueName}}',
  previewNoQueue: 'Your first queue',
  submit: 'Open my queue',
};
