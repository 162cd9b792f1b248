import { z } from 'zod';

import type { PriorityReason } from '../../api/tickets';
import { withMessage } from '../../forms';
import { customerNameSchema, optionalPhoneSchema } from '../../forms/customerSchemas';

export const PRIORITY_REASONS: PriorityReason[] = ['elderly', 'pregnant', 'disabled', 'other'];

export const ticketFormSchema = z
  .object({
    name: customerNameSchema,
    phone: optionalPhoneSchema,
    priority: z.boolean(),
    priorityReason: z.enum(PRIORITY_REASONS).nullable(),
  })
  .refine(({ priority, priorityReason }) => !priority || priorityReason !== null, {
    ...withMessage('board.form.reasonRequired'),
    path: ['priorityReason'],
  });

export type TicketFormInput = z.input<typeof ticketFormSchema>;
export type TicketFormValues = z.output<typeof ticketFormSchema>;
