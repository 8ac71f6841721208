// Hosts a test environment in plain Node, because Jest's React Native runtime cannot load the server.
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment();
const methods = { createUser: environment.createUser, ...environment.erp };

process.on('message', async ({ method, args }) => process.send(await methods[method](...args)));
process.once('disconnect', environment.stop);
process.send('ready');
