import fc from 'fast-check';

import { createPlanFileName } from '../../../src/services/pdf/planFileName.js';

const nameArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'<>:"/\\|?*. \n\0ệ한🏠', '\ud83d', '\u202e'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 200,
  size: 'max',
});

function assertForAnyName(checkFileName) {
  fc.assert(
    fc.property(nameArbitrary, propertyName => {
      checkFileName(
        createPlanFileName({ propertyName, roomTitle: 'Primary Bedroom' }),
      );
    }),
    { seed: 20270110, numRuns: 300 },
  );
}

test.each([
  ['', '', 'Staging plan.pdf'],
  ['', 'Outdoor/Patio', 'Staging plan - Outdoor Patio.pdf'],
  ['1/2 Oak St.', '', 'Staging plan - 1 2 Oak St.pdf'],
  ['CON', '', 'Staging plan - CON.pdf'],
  ['../..', '', 'Staging plan.pdf'],
  ['Cafe\u0301 東京', '', 'Staging plan - Café 東京.pdf'],
])('names "%s" and "%s" as "%s"', (propertyName, roomTitle, expectedName) => {
  expect(createPlanFileName({ propertyName, roomTitle })).toBe(expectedName);
});

test('any name has no reserved, control or malformed character', () => {
  assertForAnyName(fileName => {
    expect(fileName).toMatch(/^Staging plan[^<>:"/\\|?*\p{C}]*\.pdf$/u);
  });
});

test.each(['NFC', 'NFD'])('any name is at most 255 bytes in %s', form => {
  assertForAnyName(fileName => {
    expect(Buffer.byteLength(fileName.normalize(form))).toBeLessThanOrEqual(
      255,
    );
  });
});
