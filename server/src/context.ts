import type { Logger } from 'pino';
import type { VatRegistry } from './customers/vat-registry';
import type { Database } from './db/connect';
import type { Geocoder } from './geo/geocoder';
import type { Mailer } from './mail/mailer';
import type { TileArchive } from './map/tile-archive';

/** What the server works with. An entry point builds it, so that tests and `npm run dev` can hand in their own parts. */
export interface Context {
  db: Database;
  /** Holds one folder per company code. */
  dataDir: string;
  log: Logger;
  now: () => Date;
  /** The origin that users open, without a trailing slash. Links in mail start with it. */
  publicUrl: string;
  /** Null when no SMTP server is configured. */
  mailer: Mailer | null;
  vatRegistry: VatRegistry;
  geocoder: Geocoder;
  /** Null when the map has no streets. */
  tileArchive: TileArchive | null;
}
