import { accountRoutes } from '../account/routes.js';
import { alertRoutes } from '../alerts/routes.js';
import { passkeyRoutes } from '../auth/passkeyRoutes.js';
import { signInRoutes } from '../auth/routes.js';
import { badgeRoutes } from '../badges/routes.js';
import { bidRoutes } from '../bids/routes.js';
import { contactRoutes } from '../contact/routes.js';
import { jobRoutes } from '../jobs/routes.js';
import { kycRoutes } from '../kyc/routes.js';
import { matchingRoutes } from '../matching/routes.js';
import { moneyRoutes } from '../money/routes.js';
import { officeRoutes } from '../office/routes.js';
import { partnerRoutes } from '../partner/routes.js';
import { reviewRoutes } from '../reviews/routes.js';
import { supportRoutes } from '../support/routes.js';
import { travelRoutes } from '../travel/routes.js';
import { workerRoutes } from '../workers/routes.js';
import { healthRoutes } from './health.js';
import { routeBuilder } from './routeBuilder.js';

const FEATURES = [
  healthRoutes,
  signInRoutes,
  passkeyRoutes,
  workerRoutes,
  kycRoutes,
  matchingRoutes,
  bidRoutes,
  jobRoutes,
  travelRoutes,
  contactRoutes,
  reviewRoutes,
  moneyRoutes,
  badgeRoutes,
  alertRoutes,
  supportRoutes,
  accountRoutes,
  partnerRoutes,
  officeRoutes,
];

export function addRoutes(app, ctx) {
  const route = routeBuilder(app, ctx);
  for (const addFeature of FEATURES) addFeature(route, ctx);
}
