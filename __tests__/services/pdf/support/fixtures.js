import { readFileSync } from 'node:fs';
import path from 'node:path';

import jpeg from 'jpeg-js';

import {
  buildStagingPlan,
  PLAN_FONT_NAMES,
} from '../../../../src/services/pdf/stagingPlan.js';
import { readPdf } from './pdfReader.js';

const FONT_DIRECTORY = path.join(__dirname, '../../../../src/assets/fonts');

export const FONTS_BY_NAME = Object.fromEntries(
  PLAN_FONT_NAMES.map(fontName => [
    fontName,
    readFileSync(path.join(FONT_DIRECTORY, `${fontName}.ttf`), 'base64'),
  ]),
);

export function createJpeg(width, height) {
  const data = Buffer.alloc(width * height * 4, 160);
  return jpeg.encode({ data, width, height }).data;
}

export function createPhotoBase64(width, height) {
  return createJpeg(width, height).toString('base64');
}

export function createItem(overrides) {
  return {
    name: 'Loveseat',
    spec: '60 in, gray wool',
    purpose: 'Gives the room scale',
    priority: 'High',
    estimatedCostUsd: 340,
    ...overrides,
  };
}

export function createRoom(overrides, photoBase64 = createPhotoBase64(40, 30)) {
  const report = {
    roomType: 'living room',
    listingType: 'sale',
    roiScore: 8,
    potential: 'High',
    condition: 'Empty and freshly painted.',
    strategy: 'Group the seating by the window.',
    preparationTasks: ['Dust the blinds', 'Remove the boxes'],
    palette: ['Chalk', 'Sand', 'Moss', 'Walnut', 'Slate'].map(
      (name, index) => ({
        name,
        hex: `#A0B0C${index}`,
        usage: `${name} accents`,
      }),
    ),
    furniture: [
      createItem(),
      createItem({ name: 'Floor lamp', priority: 'Low', estimatedCostUsd: 65 }),
    ],
    photoTips: ['Stand in the doorway.', 'Turn on every lamp.'],
    budgetMinUsd: 600,
    budgetRecommendedUsd: 1250,
    budgetBasis: 'One month of rental.',
    ...overrides,
  };
  return { report, photoBase64 };
}

export function createPlan(overrides) {
  return {
    propertyName: '12 Example Street',
    agentName: 'Agent Name',
    agency: 'Agency Name',
    createdAt: '2027-03-15T12:00:00',
    hasSummaryPage: true,
    rooms: [createRoom()],
    ...overrides,
  };
}

/** Returns the result of buildStagingPlan together with the parsed document. */
export async function buildAndReadPlan(overrides) {
  const result = await buildStagingPlan({
    plan: createPlan(overrides),
    fonts: FONTS_BY_NAME,
  });
  return { ...result, ...(await readPdf(result.base64)) };
}
