import { z } from 'zod';
import * as f from './fields';

export const tourStop = z.object({
  /** An ERP code, or the id of a customer who had none when the tour was planned. */
  customer: f.code.schema,
  state: z.enum(['planned', 'visited', 'skipped']),
  note: f.note.schema,
  /** The tour's revision when `state` or `note` last changed. */
  revision: f.integer.schema,
});
export type TourStop = z.infer<typeof tourStop>;

export const tour = {
  id: f.id,
  date: f.day,
  createdBy: f.id,
  createdByName: f.name,
  /** Grows with each change, so that a repeated or late upload cannot undo a newer one. */
  revision: f.integer,
  stops: f.json(z.array(tourStop)),
  /** A deleted tour keeps its row, without stops, so that no upload can create it again. */
  deleted: f.flag,
};
export type Tour = f.RowOf<typeof tour>;
