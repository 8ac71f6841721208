import * as f from '@aco/domain/records/fields';
import { z } from 'zod';

/** The path parameters of a detail page. A path that fails them shows "Page not found". */
export const idParams = z.object({ id: f.id.schema });
