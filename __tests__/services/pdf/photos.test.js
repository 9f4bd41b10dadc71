import {
  buildAndReadPlan,
  createJpeg,
  createPhotoBase64,
  createRoom,
} from './support/fixtures.js';

const JPEG = createJpeg(40, 30);

function buildWithPhoto(photoBase64) {
  return buildAndReadPlan({ rooms: [createRoom({}, photoBase64)] });
}

async function expectAspectRatio({ pages }, expectedAspectRatio) {
  const aspectRatios = await Promise.all(
    pages.map(page => page.readImageAspectRatios()),
  );
  // The cover, the thumbnail and the room's photo.
  expect(aspectRatios.flat()).toHaveLength(3);
  for (const aspectRatio of aspectRatios.flat()) {
    expect(aspectRatio / expectedAspectRatio).toBeCloseTo(1, 2);
  }
}

test.each([
  [40, 30],
  [30, 40],
  [32, 32],
  [200, 20],
  [20, 200],
])('keeps the aspect ratio of a %i × %i photo', async (width, height) => {
  const pdf = await buildWithPhoto(createPhotoBase64(width, height));
  await expectAspectRatio(pdf, width / height);
});

test('embeds the true size of a JPEG whose Huffman tables precede its frame', async () => {
  const findMarker = code => JPEG.indexOf(Buffer.from([0xff, code]));
  const [frameOffset, tableOffset, scanOffset] = [0xc0, 0xc4, 0xda].map(
    findMarker,
  );
  const reorderedJpeg = Buffer.concat([
    JPEG.subarray(0, frameOffset),
    JPEG.subarray(tableOffset, scanOffset),
    JPEG.subarray(frameOffset, tableOffset),
    JPEG.subarray(scanOffset),
  ]);
  const { base64 } = await buildWithPhoto(reorderedJpeg.toString('base64'));
  expect(Buffer.from(base64, 'base64').includes(JPEG)).toBe(true);
});

test('embeds each photo once although the summary repeats it', async () => {
  const pdf = await buildAndReadPlan({
    rooms: [createRoom(), createRoom({}, createPhotoBase64(30, 40))],
  });
  expect(pdf.embeddedImageCount).toBe(2);
});

test('takes the cover from the first room with a landscape photo', async () => {
  const { pages } = await buildAndReadPlan({
    rooms: [null, createPhotoBase64(30, 40), createPhotoBase64(60, 40)].map(
      photoBase64 => createRoom({}, photoBase64),
    ),
  });
  const [coverAspectRatio] = await pages[0].readImageAspectRatios();
  expect(coverAspectRatio).toBeCloseTo(1.5);
});

test.each([
  ['missing', null],
  ['empty', ''],
  ['not base64', '%%%'],
  ['not a JPEG', Buffer.from('\x89PNG\r\n', 'latin1').toString('base64')],
  ['truncated in its header', JPEG.subarray(0, 100).toString('base64')],
  ['truncated in its scan', JPEG.subarray(0, -4).toString('base64')],
  ['of zero width', createPhotoBase64(0, 8)],
])('prints a placeholder for a photo that is %s', async (_, photoBase64) => {
  const pdf = await buildWithPhoto(photoBase64);
  expect(pdf.embeddedImageCount).toBe(0);
  expect(pdf.pages[1].text).toContain('Photo not available');
});
