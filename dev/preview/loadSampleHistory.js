import { DEFAULT_MODEL_ID } from '../../src/constants/models.js';
import { createPhotoStore } from '../../src/services/storage/photoStore.js';
import {
  getRecordKey,
  listRecordIds,
  REPORT_LIST_KEY,
} from '../../src/services/storage/storageKeys.js';
import { SAMPLE_PHOTO_URLS } from './assetUrls.js';

const REPLIES = import.meta.glob('../provider/reports/*.json', {
  eager: true,
  import: 'default',
});

const ID_PREFIX = '00000000-0000-4000-8000-';
const HOUR_MS = 60 * 60 * 1000;
const STREET_NAMES = [
  'Alder Court',
  'Harbor Lane',
  'Quarry Road',
  'Elm Street',
];
const ROOMS = [
  { photoName: 'living-room-empty', roomType: 'living room' },
  { photoName: 'kitchen', roomType: 'kitchen' },
  { photoName: 'bedroom', roomType: 'primary bedroom' },
  { photoName: 'home-office', roomType: 'home office' },
  { photoName: 'living-room-furnished', roomType: 'living room' },
];

function createSample(index, roomsPerProperty) {
  const { photoName, roomType } = ROOMS[index % ROOMS.length];
  const propertyIndex = Math.floor(index / roomsPerProperty);
  const streetName = STREET_NAMES[propertyIndex % STREET_NAMES.length];
  const ageMs = propertyIndex * 96 * HOUR_MS + index * 60 * 1000;
  const id = `${ID_PREFIX}${String(index).padStart(12, '0')}`;
  const record = {
    ...REPLIES[`../provider/reports/${photoName}.json`],
    id,
    roomId: id,
    createdAt: new Date(Date.now() - ageMs).toISOString(),
    photoFileName: `${id}.jpg`,
    roomType,
    listingType: 'sale',
    priceBracket: 'mid',
    notes: '',
    modelId: DEFAULT_MODEL_ID,
    propertyName: `${48 + propertyIndex} ${streetName}`,
  };
  return { record, photoUrl: SAMPLE_PHOTO_URLS[`${photoName}.jpg`] };
}

/**
 * Replaces the sample reports and keeps any others. It writes only records and
 * photos; the app rebuilds its list from them at the next launch.
 */
export async function loadSampleHistory(
  { keyValueStore, fileSystem },
  { reportCount, roomsPerProperty = 4, overrides },
) {
  const previousIds = (await listRecordIds(keyValueStore)).filter(id =>
    id.startsWith(ID_PREFIX),
  );
  await keyValueStore.removeMany([
    REPORT_LIST_KEY,
    ...previousIds.map(getRecordKey),
  ]);

  const samples = Array.from({ length: reportCount }, (_, index) =>
    createSample(index, roomsPerProperty),
  );
  const { getPhotoPath } = createPhotoStore(fileSystem);
  await fileSystem.writeFiles(
    samples.map(({ record, photoUrl }) => [
      getPhotoPath(record.photoFileName),
      photoUrl,
    ]),
  );
  await keyValueStore.setMany(
    Object.fromEntries(
      samples.map(({ record }) => [
        getRecordKey(record.id),
        JSON.stringify({ ...record, ...overrides }),
      ]),
    ),
  );
}
