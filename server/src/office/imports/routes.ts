import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { registerFeedsPage } from './feeds-page';
import { registerJobPages } from './import-jobs';
import { registerImportsPage } from './imports-page';
import { registerRunPages } from './run-routes';
import { registerSavedMappingPages } from './saved-mapping-routes';
import { registerUploadPages } from './upload-routes';

export async function registerImportPages(server: Server, context: Context): Promise<void> {
  const startJob = registerJobPages(server);
  registerImportsPage(server, context);
  registerFeedsPage(server, context);
  registerRunPages(server, context, startJob);
  registerSavedMappingPages(server, context, startJob);
  await registerUploadPages(server, context, startJob);
}
