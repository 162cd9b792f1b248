import { z } from 'zod';

import { withMessage } from '../../forms';
import { customerNameSchema, optionalPhoneSchema } from '../../forms/customerSchemas';

export const RECURRENCE_DAYS = [7, 14, 21, 28, 30] as const;
export const EDIT_SCOPES = ['this', 'following'] as const;

export const bookingFormSchema = z.object({
  customerName: customerNameSchema,
  phone: optionalPhoneSchema,
  queueId: z.string(),
  serviceId: z.string(),
  date: z.string(),
  /** Empty until a time is chosen. */
  start: z.string().min(1, withMessage('agenda.form.timeRequired')),
  recurrence: z.literal(RECURRENCE_DAYS).nullable(),
  scope: z.enum(EDIT_SCOPES),
});

export type BookingFormInput = z.input<typeof bookingFormSchema>;
