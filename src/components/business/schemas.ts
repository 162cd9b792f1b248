import { z } from 'zod';

import { createRequiredTextSchema, withMessage } from '../../forms';

const MAX_BUSINESS_NAME_LENGTH = 60;
const MAX_QUEUE_NAME_LENGTH = 40;

export const businessNameSchema = createRequiredTextSchema(MAX_BUSINESS_NAME_LENGTH);
export const queueNameSchema = createRequiredTextSchema(MAX_QUEUE_NAME_LENGTH);

/** Accepts three or six hex digits, with or without `#`, and gives `#rrggbb` in lower case. */
export const colorHexSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^#?([0-9a-f]{3}){1,2}$/, withMessage('branding.invalidColor'))
  .transform((text) => {
    const digits = text.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

export function parseColorHex(text: string): string | undefined {
  return colorHexSchema.safeParse(text).data;
}
