import type { Day } from '@aco/domain/days';
import { listCategories } from '../catalog/filter-options';
import type { Db } from '../db/store';
import { agents } from '../db/tables';
import { listSalesYears } from './turnover';

export const listAgents = (db: Db) =>
  db.select({ code: agents.code, name: agents.name }).from(agents).orderBy(agents.name);

export async function readFilterOptions(db: Db, today: Day) {
  return { years: await listSalesYears(db, today), agents: await listAgents(db), categories: await listCategories(db) };
}
