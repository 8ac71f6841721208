import { access, constants, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Context } from '../context';
import { openDatabase } from '../db/connect';
import { createSettingError } from '../input-error';
import { detectRestore } from '../restore/detect-restore';
import type { Settings } from '../settings';
import { createGazetteerGeocoder } from './gazetteer/gazetteer-geocoder';
import { openPmtilesArchive } from './pmtiles-archive';
import { createViesRegistry } from './vies-registry';

async function prepareDataDirectory(path: string): Promise<void> {
  await mkdir(path, { recursive: true });
  await access(path, constants.W_OK);
}

/** Connects to the database and migrates it. Close the context with `context.db.$client.end()`. */
export async function createContext(settings: Settings, log: Logger, mailer: Context['mailer']): Promise<Context> {
  await prepareDataDirectory(settings.DATA_DIR).catch((error: Error) => {
    throw createSettingError('DATA_DIR', error);
  });
  const tileArchive = settings.MAP_TILES
    ? await openPmtilesArchive(settings.MAP_TILES).catch((error: Error) => {
        throw createSettingError('MAP_TILES', error);
      })
    : null;
  const db = await openDatabase(settings.DATABASE_URL, log).catch((error: Error) => {
    throw createSettingError('DATABASE_URL', error);
  });
  const context: Context = {
    db,
    dataDir: settings.DATA_DIR,
    log,
    now: () => new Date(),
    publicUrl: settings.PUBLIC_URL,
    mailer,
    vatRegistry: createViesRegistry({ url: settings.VIES_URL, log }),
    geocoder: createGazetteerGeocoder(db),
    tileArchive,
  };
  await detectRestore(context);
  return context;
}
