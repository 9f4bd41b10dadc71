import { MAX_ROI_SCORE } from '../../constants/limits.js';
import { LEVELS } from '../../constants/options.js';

const STRING = { type: 'string' };
const INTEGER = { type: 'integer' };
const LEVEL = { type: 'string', enum: LEVELS };

function defineObject(properties) {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

function defineNonEmptyArray(items) {
  return { type: 'array', items, minItems: 1 };
}

// The properties are in the order in which the report displays them.
const REPORT = defineObject({
  roiScore: {
    type: 'integer',
    enum: Array.from({ length: MAX_ROI_SCORE }, (_, index) => index + 1),
  },
  potential: LEVEL,
  condition: STRING,
  strategy: STRING,
  preparationTasks: { type: 'array', items: STRING },
  palette: defineNonEmptyArray(
    defineObject({
      hex: { type: 'string', description: '#RRGGBB' },
      name: STRING,
      usage: STRING,
    }),
  ),
  furniture: defineNonEmptyArray(
    defineObject({
      name: STRING,
      spec: STRING,
      purpose: STRING,
      priority: LEVEL,
      estimatedCostUsd: INTEGER,
    }),
  ),
  photoTips: defineNonEmptyArray(STRING),
  buyerProfile: STRING,
  budgetMinUsd: INTEGER,
  budgetRecommendedUsd: INTEGER,
  budgetBasis: STRING,
  listingDescription: STRING,
});

/**
 * The structured-output schema. The API rejects numeric, length and item-count
 * bounds, so the prompt states them. It is the same for every request because
 * the API compiles and caches each distinct schema.
 */
export const OUTPUT_SCHEMA = defineObject({
  isRoom: { type: 'boolean' },
  report: { anyOf: [REPORT, { type: 'null' }] },
});
