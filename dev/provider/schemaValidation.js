import { assertValid } from './apiError.js';

const SUPPORTED_KEYWORDS = [
  '$defs',
  '$ref',
  'additionalProperties',
  'anyOf',
  'const',
  'default',
  'description',
  'enum',
  'format',
  'items',
  'minItems',
  'pattern',
  'properties',
  'required',
  'title',
  'type',
];

/** Throws an ApiError if structured outputs do not support schema. */
export function validateOutputSchema(schema) {
  assertValid(schema && typeof schema === 'object', 'schema: not an object');
  for (const keyword of Object.keys(schema)) {
    assertValid(
      SUPPORTED_KEYWORDS.includes(keyword),
      `schema: keyword '${keyword}' is not supported`,
    );
  }
  assertValid(
    schema.type !== 'object' || schema.additionalProperties === false,
    "schema: an object requires 'additionalProperties: false'",
  );
  assertValid(
    [undefined, 0, 1].includes(schema.minItems),
    "schema: 'minItems' must be 0 or 1",
  );
  assertValid(
    !schema.anyOf || !(schema.type || schema.properties),
    "schema: 'anyOf' cannot be combined with 'type' or 'properties'",
  );
  [
    ...Object.values(schema.properties ?? {}),
    ...Object.values(schema.$defs ?? {}),
    ...(schema.anyOf ?? []),
    ...(schema.items ? [schema.items] : []),
  ].forEach(validateOutputSchema);
}
