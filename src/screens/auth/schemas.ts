import { z } from 'zod';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  withMessage,
} from '../../forms/schemas';

const MIN_PASSWORD_LENGTH = 8;
const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_CODE_LENGTH = 32;

const requiredMessage = withMessage('errors.required');

const emailSchema = z
  .string()
  .trim()
  .min(1, requiredMessage)
  .pipe(z.email(withMessage('auth.invalidEmail')));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, withMessage('errors.password_too_short'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, requiredMessage),
});

export const signUpSchema = z.object({
  displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH),
  email: emailSchema,
  password: newPasswordSchema,
  inviteCode: createOptionalTextSchema(MAX_CODE_LENGTH),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  code: createRequiredTextSchema(MAX_CODE_LENGTH),
  password: newPasswordSchema,
});

export const inviteSchema = z.object({ inviteCode: createRequiredTextSchema(MAX_CODE_LENGTH) });
