import type { FeedName } from './feeds';
import type { Message, Problem } from './problems';

export interface RowCounts {
  added: number;
  changed: number;
  removed: number;
}

/** Values are in the order of the feed's columns. */
export interface RowExample {
  change: keyof RowCounts;
  values: string[];
  previousValues?: string[];
}

export interface FeedCounts extends RowCounts {
  feed: FeedName;
  /** Only for a dry run or a held batch. */
  examples?: RowExample[];
}

/** Why a batch needs confirming: it would affect `rowCount` of `totalCount` stored rows. */
export interface BatchHold {
  feed: FeedName;
  source: string;
  file: string;
  rule: 'withdrawals' | 'history' | 'prices';
  rowCount: number;
  totalCount: number;
  /** Of the batch's rows for this feed and source, in any order. */
  checksum: string;
}

/** For a held batch or a dry run, the counts are what publishing would do. */
export interface ImportResult extends RowCounts {
  status: 'published' | 'held' | 'refused';
  runId: string;
  feeds: FeedCounts[];
  holds: BatchHold[];
  /** At most `MAX_LISTED_PROBLEMS` of `problemCount`. */
  problems: Problem[];
  problemCount: number;
}

export const sumCounts = (counts: readonly RowCounts[]): RowCounts => ({
  added: counts.reduce((total, count) => total + count.added, 0),
  changed: counts.reduce((total, count) => total + count.changed, 0),
  removed: counts.reduce((total, count) => total + count.removed, 0),
});

export function describeHold(hold: BatchHold, feedLabel: string = hold.feed): Message {
  const { rule, rowCount, totalCount } = hold;
  switch (rule) {
    case 'withdrawals':
      return {
        en: `It would withdraw ${rowCount} of the ${totalCount} rows of ${feedLabel}.`,
        it: `Ritirerebbe ${rowCount} delle ${totalCount} righe di ${feedLabel}.`,
      };
    case 'history':
      return {
        en: `It would withdraw over half of some days of ${feedLabel}: ${rowCount} of their ${totalCount} rows.`,
        it: `Ritirerebbe più di metà di alcuni giorni di ${feedLabel}: ${rowCount} delle loro ${totalCount} righe.`,
      };
    case 'prices':
      return {
        en: `It would move ${rowCount} of the ${totalCount} prices of ${feedLabel} by a factor of 5 or more.`,
        it: `Cambierebbe ${rowCount} dei ${totalCount} prezzi di ${feedLabel} di almeno 5 volte.`,
      };
  }
}
