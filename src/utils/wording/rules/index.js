import age from './topics/age.js';
import locationClaims from './topics/locationClaims.js';
import contactInvitation from './topics/contactInvitation.js';
import disability from './topics/disability.js';
import familialStatus from './topics/familialStatus.js';
import maritalStatus from './topics/maritalStatus.js';
import nationalOrigin from './topics/nationalOrigin.js';
import race from './topics/race.js';
import religion from './topics/religion.js';
import safetyClaims from './topics/safetyClaims.js';
import schoolClaims from './topics/schoolClaims.js';
import sex from './topics/sex.js';
import sexualOrientation from './topics/sexualOrientation.js';
import sourceOfIncome from './topics/sourceOfIncome.js';
import valueClaims from './topics/valueClaims.js';
import common from './common.js';

/** Each rule set is { topic, vocabulary, patterns, exemptions }; see docs/wording-check.md. */
export const RULE_SETS = [
  common,
  age,
  disability,
  familialStatus,
  maritalStatus,
  nationalOrigin,
  race,
  religion,
  sex,
  sexualOrientation,
  sourceOfIncome,
  contactInvitation,
  locationClaims,
  safetyClaims,
  schoolClaims,
  valueClaims,
];
