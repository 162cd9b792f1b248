import { z } from 'zod';

import { createRequiredTextSchema, withMessage } from './schemas';

const MAX_NAME_LENGTH = 40;
const LOCAL_NUMBER_PATTERN = /^[1-9]\d{7,8}$/;
/** An optional country code, or trunk prefix and carrier code, before 10 or 11 national digits. */
const PHONE_PATTERN = /^(?:55)?(?:0(?:\d\d)?)?([1-9]{2}(?:9\d{8}|[2-9]\d{7}))$/;

const getDigits = (text: string) => text.replace(/\D/g, '');

// The server checks these fields too. Checking here catches a typo offline, while the customer
// is still at the counter.

export const customerNameSchema = z
  .string()
  .transform((name) => name.replace(/\s+/g, ' '))
  .pipe(createRequiredTextSchema(MAX_NAME_LENGTH));

/** Outputs the 10 or 11 national digits, or null for an empty field. */
export const optionalPhoneSchema = z
  .string()
  .trim()
  .refine(
    (text) => !LOCAL_NUMBER_PATTERN.test(getDigits(text)),
    withMessage('errors.phone_missing_area_code'),
  )
  .refine(
    (text) => text === '' || PHONE_PATTERN.test(getDigits(text)),
    withMessage('errors.invalid_phone'),
  )
  .transform((text) => PHONE_PATTERN.exec(getDigits(text))?.[1] ?? null);
