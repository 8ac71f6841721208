import type { Day } from '@aco/domain/days';
import type { Tour } from '@aco/domain/records/tours';
import { eq, gt, lt } from 'drizzle-orm';
import type { Db } from '../db/store';
import { tours } from '../db/tables';
import { listTours, type TourQuery } from './stored-tours';

interface TourGroup {
  period: 'today' | 'upcoming' | 'earlier';
  tours: Tour[];
  hasMore: boolean;
}

/** The periods that have tours, each with the `limit` tours that are nearest to `today`. */
export async function readTourSchedule(db: Db, userId: string, today: Day, limit: number): Promise<TourGroup[]> {
  async function readGroup(period: TourGroup['period'], query: Omit<TourQuery, 'limit'>): Promise<TourGroup> {
    const rows = await listTours(db, userId, { ...query, limit: limit + 1 });
    return { period, tours: rows.slice(0, limit), hasMore: rows.length > limit };
  }

  const groups = [
    await readGroup('today', { where: eq(tours.date, today), matches: ({ date }) => date === today }),
    await readGroup('upcoming', {
      where: gt(tours.date, today),
      matches: ({ date }) => date > today,
      isAscending: true,
    }),
    await readGroup('earlier', { where: lt(tours.date, today), matches: ({ date }) => date < today }),
  ];
  return groups.filter((group) => group.tours.length > 0);
}
