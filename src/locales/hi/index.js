import { SKILLS } from '../../../rules/skills.js';
import alerts from './alerts.js';
import common from './common.js';
import finding from './finding.js';
import help from './help.js';
import joining from './joining.js';
import map from './map.js';
import money from './money.js';
import profile from './profile.js';
import refusals from './refusals.js';
import settings from './settings.js';
import working from './working.js';

export default {
  ...alerts,
  ...common,
  ...finding,
  ...help,
  ...joining,
  ...money,
  ...profile,
  ...refusals,
  ...settings,
  ...working,
  map,
  skills: Object.fromEntries(SKILLS.map(({ id, names }) => [id, names.hi])),
};
