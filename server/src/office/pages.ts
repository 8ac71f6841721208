import type { Context } from '../context';
import type { Server } from '../http/server-type';

/** The routes that need an admin's session. Their paths are relative to `/office`. */
export const pageRegistrars: ((server: Server, context: Context) => void | Promise<void>)[] = [];
