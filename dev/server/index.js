// The entry that the Functions emulator loads.
import './stayLocal.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createDevServer } from './devServer.js';
import { REGION } from './project.js';

// The variable is absent while the CLI only lists the functions.
const server = process.env.GONGDAO_WORLD && createDevServer(JSON.parse(process.env.GONGDAO_WORLD));

export const gongdao = createFunctions(() => server, { region: REGION });
