import { createBankGateway } from './bank.js';
import { createCallRelayGateway } from './callRelay.js';
import { createRoutingGateway } from './routing.js';
import { createSmsGateway } from './sms.js';

export const createGateways = (settings) => ({
  sms: createSmsGateway(settings.sms),
  bank: createBankGateway(settings.bank),
  callRelay: createCallRelayGateway(settings.callRelay),
  routing: createRoutingGateway(settings.routing),
});
