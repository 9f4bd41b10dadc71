import { createReport } from '../support/reports.js';
import { deferOnce, failOnce } from '../support/testServices.js';
import { launchStores } from '../support/testStores.js';

const report = createReport(0, {
  propertyName: '48 Alder Court',
  notes: 'Vacant.',
});

let app;
beforeEach(async () => {
  app = await launchStores({ reports: [report] });
});

const listDraftPaths = () =>
  app.services.fileSystem.listPaths('/documents/drafts');

async function runAgain() {
  await app.form.fillForRerun(await app.reports.getReport(report.id));
}

test('the picker is not launched while it is open', () => {
  deferOnce(app.services.photoPicker.pickPhoto);
  app.form.pickPhoto();
  app.form.pickPhoto();

  expect(app.services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

describe('with a photo chosen', () => {
  let photo;
  beforeEach(async () => {
    await app.form.pickPhoto();
    photo = app.form.photo;
  });

  test.each([
    ['cancelled', null],
    ['denied', 'denied'],
    ['failed', 'unreadable'],
  ])('a %s pick keeps the photo', async (status, photoErrorKind) => {
    app.services.photoPicker.pickPhoto.mockResolvedValue({ status });
    await app.form.pickPhoto();

    expect(app.form).toMatchObject({ photo, photoErrorKind });
  });

  test('a failed resize keeps the photo', async () => {
    failOnce(app.services.imageResizer, 'resizeToJpeg');
    await app.form.pickPhoto();

    expect(app.form).toMatchObject({
      photo,
      photoErrorKind: 'preparationFailed',
    });
  });

  test('replacing it deletes the previous draft', async () => {
    await app.form.pickPhoto();

    expect(listDraftPaths()).toEqual([app.form.photo.path]);
  });

  test('removing it deletes the draft', () => {
    app.form.removePhoto();

    expect(listDraftPaths()).toEqual([]);
  });

  test('"Add room" keeps it', () => {
    app.form.fillForNewRoom(report);

    expect(app.form.photo).toBe(photo);
  });
});

test('the form keeps its photo when the report that was run again is deleted', async () => {
  await runAgain();
  await app.reports.deleteReport(report.id);

  expect(listDraftPaths()).toEqual([app.form.photo.path]);
});

test('"Run again" with a missing photo fills the choices and asks for the photo', async () => {
  app.services.fileSystem.files.clear();
  await runAgain();

  expect(app.form).toMatchObject({
    photo: null,
    photoErrorKind: 'copyFailed',
    roomType: report.roomType,
  });
});

test('"Add room" clears a room that was about to be run again', async () => {
  await runAgain();
  app.form.fillForNewRoom(report);

  expect(app.form).toMatchObject({ photo: null, roomType: null, notes: '' });
});
