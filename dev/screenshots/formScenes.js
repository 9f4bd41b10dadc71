import { ADMIN_KEY, TEST_KEYS, VALID_KEY } from '../provider/testKeys.js';
import {
  LONG_NAME,
  LONG_NOTES,
  PROFILE,
  scrollIntoView,
} from './sceneSteps.js';

async function testKey(app, apiKey, expectedText) {
  await app.openTab('Settings');
  await app.getField('API key').fill(apiKey);
  await app.tap('Test Key');
  await app.waitForText(expectedText);
}

// A scene drives a fresh installation and calls capture(name) for each state.
export const FORM_SCENES = {
  async newReport(app, capture) {
    await capture('new-first-launch');
    await app.saveSettings();
    await app.loadSampleHistory({ reportCount: 8 });
    await capture('new-empty');
    await app.fillForm({
      propertyName: '48 Alder Court',
      notes: 'Vacant. Photos on Friday, seller won’t paint.',
    });
    await scrollIntoView(app.getButton('Replace'), 'end');
    await capture('new-filled');
    await app.getField('Property').fill(LONG_NAME);
    await app.getField('Notes').fill(LONG_NOTES);
    await capture('new-longest', () => scrollIntoView(app.getField('Notes')));
  },

  async photoProblems(app, capture) {
    await app.saveSettings();
    await app.page.evaluate(() => {
      window.preview.switches.isGalleryDenied = true;
    });
    await app.tap('Choose a room photo');
    await capture('new-gallery-denied');
    await app.reload();
    await app.pickPhoto('kitchen.jpg');
    await app.pickPhoto({
      name: 'empty.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.alloc(0),
    });
    await capture('new-photo-error');
  },

  async photoPreparation(app, capture) {
    await app.saveSettings();
    await app.pickPhoto('kitchen.jpg');
    await app.stallService('photoPicker', 'pickPhoto');
    await app.tap('Replace');
    await capture('new-replacing-photo');
    await app.reload();
    await app.stallService('photoPicker', 'pickPhoto');
    await app.tap('Choose a room photo');
    await capture('new-preparing-photo');
  },

  async settings(app, capture) {
    await app.openTab('Settings');
    await capture('settings-first-launch');
    await app.saveSettings(PROFILE);
    await app.loadSampleHistory({ reportCount: 8 });
    await testKey(app, VALID_KEY, 'Key works');
    await capture('settings-key-works');
    await testKey(app, TEST_KEYS.noCredit.key, 'needs credit');
    await capture('settings-no-credit');
    await testKey(app, ADMIN_KEY, 'admin key');
    await capture('settings-wrong-key');
    await app.getField('API key').fill(VALID_KEY);
    await capture('settings-end', () =>
      scrollIntoView(app.getButton('Delete All Reports')),
    );
    await app.tap('Remove Key');
    await capture('settings-remove-key');
    await app.tap('Cancel');
    await app.tap('Delete All Reports');
    await capture('settings-delete-all');
  },

  async launchFailure(app, capture) {
    await app.setStoredValue('formatVersion', '2');
    await app.page.reload();
    await app.waitForText('Update StageBrief');
    await capture('launch-newer-format');
  },
};
