import { z } from 'zod';
import { limits } from '../limits';
import * as f from '../records/fields';
import { tourStop } from '../records/tours';
import type { Endpoint } from './endpoint';

export const saveTour = {
  path: '/tours',
  summary: 'Create, change or delete one of the caller’s tours. A repeated or late upload undoes nothing.',
  body: z.object({
    id: f.id.schema,
    date: z.iso.date(),
    revision: z.int().positive(),
    stops: z
      .array(tourStop)
      .max(limits.tourStops)
      .refine(
        (stops) => new Set(stops.map((stop) => stop.customer)).size === stops.length,
        'Expected each customer once',
      ),
    deleted: z.boolean(),
  }),
  /** `saved` is false if `id` belongs to another user's tour. */
  reply: z.object({ id: z.string(), saved: z.boolean() }),
} satisfies Endpoint;
export type SubmittedTour = z.output<typeof saveTour.body>;
