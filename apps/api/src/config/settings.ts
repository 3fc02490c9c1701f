import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// address'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  MEDIA_DIR: z.string().min(1, 'is missing'),
  JWT_SECRET: z
    .string()
    .min(32, 'must have 32 characters or more')
    .refine(
      (secret) => new Set(secret).size >= 10,
      'must be random, with 10 or more distinct characters',
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  ALLOWED_ORIGINS: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean)),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(environment, {
    error: (issue) =>
      issue.input === undefined ? 'is missing' : 'is not valid',
  });
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map((issue) => `${issue.path.join()} ${issue.message}.`)
      .join(' '),
  );
}
