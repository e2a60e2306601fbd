import {z, type ZodType} from 'zod';

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z
    .string('is required')
    .regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string('is required').regex(/.@./, 'must be an e-mail address'),
  SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  PORT: z.coerce
    .number('must be a port number')
    .int('must be a port number')
    .min(0, 'must be a port number')
    .max(65_535, 'must be a port number')
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUST_PROXY: z.string().optional(),
  /** The chat-completions endpoint of a self-hosted model. */
  MODEL_URL: z
    .string()
    .regex(/^https?:\/\/./, 'must start with http:// or https://')
    .optional(),
});

/** An empty variable counts as unset. Throws one line that names each invalid variable, and never its value. */
export function parseSettings<Settings>(
  schema: ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({path, message}) => `${path.join('.')} ${message}`,
    );
    throw new Error(`Invalid settings: ${problems.join('; ')}.`);
  }
  return result.data;
}
