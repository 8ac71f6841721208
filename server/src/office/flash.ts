import type { FastifyReply } from 'fastify';
import { cookieOptions } from './session';

/** Carries `value` across one redirect, in a signed cookie that only pages under `path` receive. */
export function setFlash(reply: FastifyReply, name: string, value: unknown, path = '/office'): FastifyReply {
  return reply.setCookie(name, JSON.stringify(value), { ...cookieOptions, path, signed: true, maxAge: 60 });
}

export function consumeFlash<Value>(reply: FastifyReply, name: string, path = '/office'): Value | null {
  const cookie = reply.request.cookies[name];
  if (!cookie) return null;
  reply.clearCookie(name, { ...cookieOptions, path });
  const { value } = reply.unsignCookie(cookie);
  return value ? (JSON.parse(value) as Value) : null;
}
