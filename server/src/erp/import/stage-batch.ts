import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import type { Connection } from '../../db/connect';
import type { BatchEntry, DocumentDetailsEntry, FeedPart, WriteMode } from './connector';
import { copyPart } from './copy-part';
import { stageDocumentDetails } from './document-details';
import { isAlreadyPublished } from './feed-states';
import type { FeedName } from './feeds';
import { BrokenFileError, ProblemList } from './problems';
import { createStage, type Stage } from './stage';
import { storeMedia } from './store-media';
import { createSkippedPartProblem, isSupersededPart, type BatchOrigins } from './supersede-runs';
import type { ImportRun } from './tables';

export interface StagedBatch extends BatchOrigins {
  stages: Stage[];
  /** Every feed of `origins`, unchanged ones included, with the fingerprint that all of its parts share, if any. */
  fingerprints: Map<FeedName, string | undefined>;
  /** The feeds with a part that was skipped because a newer batch had superseded it. */
  supersededFeeds: Set<FeedName>;
  containerNames: Set<string>;
  inputFileNames: string[];
  files: Set<string>;
  pdfHashesByName: Map<string, string>;
  hasDocumentDetails: boolean;
  problems: ProblemList;
}

export type ImportProgress =
  { phase: 'reading'; file: string; rowCount: number } | { phase: 'writing'; feed: FeedName };

const getStageKind = (mode: WriteMode) => (mode === 'partial' ? 'full' : mode);

/** Reads all entries into temporary tables on `connection`. Nothing that devices see is written. */
export async function stageBatch(
  context: Context,
  company: StoredCompany,
  connection: Connection,
  entries: AsyncIterable<BatchEntry> | Iterable<BatchEntry>,
  confirmedRun: ImportRun | undefined,
  onProgress?: (progress: ImportProgress) => void,
): Promise<StagedBatch> {
  const batch: StagedBatch = {
    origins: [],
    confirmedRun,
    stages: [],
    fingerprints: new Map(),
    supersededFeeds: new Set(),
    containerNames: new Set(),
    inputFileNames: [],
    files: new Set(),
    pdfHashesByName: new Map(),
    hasDocumentDetails: false,
    problems: new ProblemList(),
  };
  const { stages, fingerprints, problems } = batch;
  let rowCount = 0;

  function reportRows(file: string, count: number): void {
    rowCount += count;
    onProgress?.({ phase: 'reading', file, rowCount });
  }

  function refuseBrokenFile(error: unknown): void {
    if (!(error instanceof BrokenFileError)) throw error;
    problems.addRefusal(error.problem);
  }

  async function stagePart(part: FeedPart): Promise<void> {
    const { feed, source, mode, file, fingerprint } = part;
    batch.files.add(file);
    if (isSupersededPart(batch, part)) {
      batch.supersededFeeds.add(feed);
      problems.add(createSkippedPartProblem(part));
      return;
    }

    batch.origins.push({ feed, source, mode, file });
    const isSharedFingerprint = !fingerprints.has(feed) || fingerprints.get(feed) === fingerprint;
    fingerprints.set(feed, isSharedFingerprint ? fingerprint : undefined);
    if (fingerprint && (await isAlreadyPublished(connection, company.id, feed, fingerprint))) return;

    let stage = stages.find(
      (each) => each.feed === feed && each.source === source && getStageKind(each.mode) === getStageKind(mode),
    );
    if (!stage) {
      stage = await createStage(connection, part, stages.length);
      stages.push(stage);
    }
    if (mode === 'full') stage.mode = mode;
    const onRows = (count: number) => reportRows(file, count);
    await copyPart(connection, stage, part, { timeZone: company.timeZone, problems, onRows });
  }

  async function stageDetails({ origin, details }: DocumentDetailsEntry): Promise<void> {
    if (details.length === 0 || isSupersededPart(batch, origin)) return;
    batch.hasDocumentDetails = true;
    await stageDocumentDetails(connection, company.id, details);
  }

  try {
    const onFile = (file: string) => reportRows(file, 1);
    for await (const entry of storeMedia(context, company, entries, batch.pdfHashesByName, onFile)) {
      // After a broken file the others are still read, so that one run reports every problem.
      if (entry.kind === 'rows') await stagePart(entry).catch(refuseBrokenFile);
      else if (entry.kind === 'document-details') await stageDetails(entry);
      else if (entry.kind === 'container') batch.containerNames.add(entry.name);
      else if (entry.kind === 'input-files') batch.inputFileNames = entry.names;
      else if (entry.kind === 'refusal') problems.addRefusal(entry.problem);
      else problems.add(entry.problem);
    }
  } catch (error) {
    refuseBrokenFile(error);
  }
  if (batch.pdfHashesByName.size > 0) batch.files.add('documents/');
  return batch;
}
