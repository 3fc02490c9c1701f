import { z } from 'zod';

import { idSchema } from '../fields.ts';
import { localeSchema } from '../profile.ts';
import {
  codeSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
} from './credentials.ts';

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  locale: localeSchema.default('ja'),
});

export const verifySchema = z.object({
  email: emailSchema,
  code: codeSchema,
  signupId: idSchema.optional(),
});

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'required'),
});

export const addressSchema = z.object({ email: emailSchema });

export const resetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});

export type SignUpRequest = z.output<typeof signUpSchema>;
export type VerifyRequest = z.output<typeof verifySchema>;
export type SignInRequest = z.output<typeof signInSchema>;
export type AddressRequest = z.output<typeof addressSchema>;
export type ResetRequest = z.output<typeof resetSchema>;

export type Grant = { token: string; userId: string };
