import { resolve } from 'node:path';
import { z } from 'zod';
import { InputError } from './input-error';

const httpUrl = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' });

/** What Fastify's `trustProxy` accepts, which excludes a range of all addresses. */
const proxyAddress = z
  .union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith('/0'));

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'Required, such as postgres://USER:PASSWORD@localhost/orders' })
    .regex(/^postgres(ql)?:\/\//, 'Expected a URL such as postgres://USER:PASSWORD@localhost/orders'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ error: 'Expected a port number from 0 to 65535' }).int().min(0).max(65_535).default(3000),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  PUBLIC_URL: httpUrl
    .regex(/^https?:\/\/[^/?#]+\/?$/, 'Expected an origin without a path, such as https://orders.example.com')
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxyAddress.safeParse(entry.trim()).success),
      'Expected comma-separated IP addresses or CIDR ranges, such as 10.0.0.5,172.16.0.0/12',
    )
    .default('loopback'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.email('Expected an email address').optional(),
  VIES_URL: httpUrl.default('https://ec.europa.eu/taxation_customs/vies/rest-api/check-vat-number'),
  MAP_TILES: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = ReturnType<typeof parseSettings>;

/** An empty variable counts as unset. The `InputError` names each invalid variable but not its value, which may be secret. */
export function parseSettings(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new InputError(['Invalid settings in the environment or .env:', ...lines].join('\n'));
  }
  const publicUrl = new URL(result.data.PUBLIC_URL ?? `http://localhost:${result.data.PORT}`);
  return {
    ...result.data,
    PUBLIC_URL: publicUrl.origin,
    MAIL_FROM: result.data.MAIL_FROM ?? `no-reply@${publicUrl.hostname}`,
  };
}
