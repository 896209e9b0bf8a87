import { writeFile } from 'node:fs/promises';
import { OPEN_API_FILE, readRouteTable } from './routeTable.js';

const { routes, openApi } = await readRouteTable();
await writeFile(OPEN_API_FILE, openApi);
console.log(`docs/openapi.json describes ${routes.length} routes.`);
