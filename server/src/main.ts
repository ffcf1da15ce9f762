import { readEnvironment } from './config/readEnvironment';
import { serverConfigSchema } from './config/serverConfig';
import { storeConfigSchema } from './config/storeConfig';
import { runServer } from './runServer';
import { createProductionConnections } from './stores/createProductionConnections';
import { createStoreVerifiers } from './stores/createStoreVerifiers';

const config = readEnvironment(serverConfigSchema.extend(storeConfigSchema.shape), process.env);
await runServer({ config, verifiers: createStoreVerifiers(config, createProductionConnections(config)) });
