import { listNewXidRanges, parseSnapshot } from '@aco/server/pull/snapshot';
import { expect, test } from 'vitest';

test.each([
  ['10:10:', '10:10:', []],
  ['10:10:', '13:13:', ['10-12']],
  ['10:10:', '10:16:10,13', ['11-12', '14-15']],
  ['7:10:7,8', '8:11:8', ['7-7', '10-10']],
])('between snapshots %s and %s, transactions %j ended', (since, until, expectedRanges) => {
  const ranges = listNewXidRanges(parseSnapshot(since, new Date()), parseSnapshot(until, new Date()));

  expect(ranges.map(({ firstXid, lastXid }) => `${firstXid}-${lastXid}`)).toEqual(expectedRanges);
});
