import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { i18n } from '../i18n';

/** Zod parameters whose message is translated when validation runs, in the current language. */
export function withMessage(key: ParseKeys, values?: Record<string, number>) {
  return { error: () => i18n.t(key, { replace: values }) };
}

export function createOptionalTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, withMessage('common.maxLength', { maxLength }));
}

export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, withMessage('errors.required'));
}
