import * as f from '@aco/domain/records/fields';
import { z } from 'zod';
import type { TrytonSettings } from '../tables';

/** Accepts any text, so that an invalid value is shown again beside its error. */
export const settingsForm = z.object({
  url: z.string().trim(),
  database: z.string().trim(),
  username: z.string().trim(),
  password: z.string(),
  customerCategory: z.string().trim().default(''),
  confirmsOrders: z.string().optional().transform(Boolean),
});

/** The values that a page may show. */
export type VisibleSettings = Omit<TrytonSettings, 'password'>;

export const defaultSettings: VisibleSettings = {
  url: '',
  database: '',
  username: '',
  customerCategory: '',
  confirmsOrders: true,
};

/** Also removes credentials that were typed into the URL. */
export function getVisibleSettings({
  url,
  database,
  username,
  customerCategory,
  confirmsOrders,
}: VisibleSettings): VisibleSettings {
  return { url: url.replace(/(^|\/\/)[^/]*@/, '$1'), database, username, customerCategory, confirmsOrders };
}

function isServerUrl(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === url.origin + url.pathname;
}

const requiredText = f.name.schema.refine(Boolean);

const settingsSchema = z.object({
  url: f.name.schema.refine(isServerUrl),
  database: requiredText,
  username: requiredText,
  password: requiredText,
  customerCategory: f.name.schema,
  confirmsOrders: z.boolean(),
});

/** An empty password keeps the stored one, but only for the same login, so that it cannot be sent to another server. */
export function parseSettings(submitted: TrytonSettings, stored?: TrytonSettings) {
  const isSameLogin = (['url', 'database', 'username'] as const).every((name) => submitted[name] === stored?.[name]);
  return settingsSchema.safeParse({
    ...submitted,
    password: submitted.password || (isSameLogin ? stored?.password : ''),
  });
}
