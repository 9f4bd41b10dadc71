import { Buffer } from 'node:buffer';
import jpeg from 'jpeg-js';
import {
  buildGenericReport,
  selectReport,
  sumItemCosts,
} from '../../dev/provider/cannedReports.js';
import { readJsonFile, readPhotoBase64 } from '../../dev/provider/files.js';
import {
  createThumbnail,
  SAMPLE_THUMBNAILS,
} from '../../dev/provider/photoRecognition.js';
import { ROOM_TYPE_LABELS } from '../../src/constants/options.js';
import { parseReply } from '../../src/services/provider/reply.js';
import { buildReportBody } from '../../src/services/provider/requestBody.js';
import { derivePotential } from '../../src/utils/score.js';
import { findWordingIssues } from '../../src/utils/wordingCheck.js';
import { KITCHEN_REQUEST } from '../services/provider/fixtures.js';

const PHOTO_NAMES = Object.keys(SAMPLE_THUMBNAILS);
const ROOM_TYPES = Object.keys(ROOM_TYPE_LABELS);
const RGBA_CHANNEL_COUNT = 4;

function readSampleReport(photoName) {
  return photoName === 'not-a-room'
    ? null
    : readJsonFile(`reports/${photoName}.json`);
}

function selectReportForPhoto(photoBase64, roomType = 'kitchen') {
  const roomDetails = { ...KITCHEN_REQUEST, roomType };
  return selectReport(buildReportBody({ photoBase64, roomDetails }));
}

/** Keeps every step-th pixel and re-encodes at a lower quality. */
function downsamplePhoto(photoBase64, step) {
  const source = jpeg.decode(Buffer.from(photoBase64, 'base64'));
  const [width, height] = [source.width / step, source.height / step];
  const data = Buffer.alloc(width * height * RGBA_CHANNEL_COUNT);
  for (let index = 0; index < width * height; index++) {
    const sourceIndex =
      (Math.floor(index / width) * source.width + (index % width)) * step;
    const pixel = source.data.readUInt32BE(sourceIndex * RGBA_CHANNEL_COUNT);
    data.writeUInt32BE(pixel, index * RGBA_CHANNEL_COUNT);
  }
  return jpeg.encode({ width, height, data }, 60).data.toString('base64');
}

function createGrayPhoto(width, height) {
  const data = Buffer.alloc(width * height * RGBA_CHANNEL_COUNT, 200);
  return jpeg.encode({ width, height, data }).data.toString('base64');
}

describe('report selection', () => {
  test.each(PHOTO_NAMES)('recognizes %s after resizing', photoName => {
    const resizedPhoto = downsamplePhoto(readPhotoBase64(photoName), 5);
    expect(selectReportForPhoto(resizedPhoto)).toEqual(
      readSampleReport(photoName),
    );
  });

  test('a stored thumbnail is the output of createThumbnail', () => {
    expect(createThumbnail(readPhotoBase64('kitchen'))).toBe(
      SAMPLE_THUMBNAILS.kitchen,
    );
  });

  test.each(ROOM_TYPES)('an unknown photo gets the %s report', roomType => {
    expect(selectReportForPhoto(createGrayPhoto(16, 12), roomType)).toEqual(
      buildGenericReport(roomType),
    );
  });

  test('rejects a side of more than 8000 pixels', () => {
    expect(() => selectReportForPhoto(createGrayPhoto(8001, 4))).toThrow(
      'exceeds 8000',
    );
  });
});

describe.each([
  ...PHOTO_NAMES.map(name => [`${name}.jpg`, readSampleReport(name)]).filter(
    ([, report]) => report,
  ),
  ...ROOM_TYPES.map(roomType => [roomType, buildGenericReport(roomType)]),
])('the canned report for %s', (_, report) => {
  test('passes validation unchanged', () => {
    const replyText = JSON.stringify({ isRoom: true, report });
    expect(parseReply(replyText)).toEqual(report);
  });

  test('has the budgets and potential that the prompt defines', () => {
    expect(report).toMatchObject({
      ...sumItemCosts(report.furniture),
      potential: derivePotential(report.roiScore),
    });
  });

  test('has a publishable description and buyer profile', () => {
    expect(report.listingDescription.length).toBeLessThanOrEqual(500);
    expect(findWordingIssues(report.listingDescription)).toEqual([]);
    expect(findWordingIssues(report.buyerProfile)).toEqual([]);
  });
});
