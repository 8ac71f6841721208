import { z } from 'zod';

/** A JSON call, declared once for the server that validates it, the app that makes it and the OpenAPI document. */
export interface Endpoint<Body extends z.ZodType = z.ZodType, Reply extends z.ZodType = z.ZodType> {
  /** Always called with POST. */
  path: string;
  summary: string;
  body: Body;
  reply: Reply;
}

export type BodyOf<E extends Endpoint> = z.input<E['body']>;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

/** The body of every error answer. `id` repeats the request's own, which is what makes a refusal final. */
export const refusal = z.object({ error: z.string(), message: z.string(), id: z.string().optional() });
export type Refusal = z.infer<typeof refusal>;

/** Raised when a server can no longer understand, or be understood by, apps of the number before. */
export const PROTOCOL = 1;

export const headers = {
  /** The app's `PROTOCOL`. A server that needs a higher one answers 426. */
  protocol: 'app-protocol',
  /** Sent with a repeated upload: the server's epoch when the device first tried it. */
  firstTriedIn: 'first-tried-in',
  /** Sent with an order that is offered again after a restore: the `receipt` of its earlier reply. */
  orderReceipt: 'order-receipt',
  /** On a page of the pull: the cursor to ask with next. */
  cursor: 'pull-cursor',
  /** On a page of the pull: how much of a first download is done, from 0 to 1. */
  progress: 'pull-progress',
} as const;
