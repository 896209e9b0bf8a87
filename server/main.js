import { buildServer } from './app.js';
import { openDatabase } from './core/database.js';
import { migrate } from './core/migrate.js';
import { createBankGateway } from './gateways/bank.js';
import { createCallRelayGateway } from './gateways/callRelay.js';
import { createRoutingGateway } from './gateways/routing.js';
import { createSmsGateway } from './gateways/sms.js';
import { readSettings } from './settings.js';

function refuseToStart(problems) {
  console.error(['Kaampaas cannot start. See .env.example.', ...problems].join('\n- '));
  process.exit(1);
}

const { settings, problems } = readSettings(process.env);
if (problems) refuseToStart(problems);

const db = openDatabase(settings.database.url, settings.database);
const migrations = await migrate(db).catch((error) =>
  refuseToStart([`DATABASE_URL could not be reached and migrated: ${error.message || error.code}`]),
);

const { app } = await buildServer({
  db,
  settings,
  clock: { now: () => new Date() },
  gateways: {
    sms: createSmsGateway(settings.sms),
    bank: createBankGateway(settings.bank),
    callRelay: createCallRelayGateway(settings.callRelay),
    routing: createRoutingGateway(settings.routing),
  },
});
app.log.info({ migrations }, 'the database is up to date');
await app.listen(settings.listen).catch((error) => refuseToStart([`HOST and PORT: ${error.message}`]));

for (const signal of ['SIGTERM', 'SIGINT']) {
  process.once(signal, async () => {
    app.log.info({ signal }, 'stopping');
    await app.close();
    await db.close();
  });
}
