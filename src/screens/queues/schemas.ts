import { z } from 'zod';

import { amountSchema } from '../../components/money';
import { createRequiredTextSchema, withMessage } from '../../forms';

const MAX_NAME_LENGTH = 40;
const MAX_DURATION_MIN = 720;

const durationMessage = withMessage('catalog.services.invalidDuration', { max: MAX_DURATION_MIN });

export const namedItemSchema = z.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH) });

export const serviceSchema = namedItemSchema.extend({
  priceCents: amountSchema,
  durationMin: z
    .string()
    .trim()
    .regex(/^\d+$/, durationMessage)
    .transform(Number)
    .pipe(z.number().min(1, durationMessage).max(MAX_DURATION_MIN, durationMessage)),
});
