import { Linking } from 'react-native';
import { systemLinks } from '../../../src/services/device/systemLinks.js';

const PAGE_URL = 'https://example.com/keys';

test('openAppSettings opens the system settings of the app', async () => {
  await systemLinks.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('openUrl passes the URL to the system', async () => {
  await systemLinks.openUrl(PAGE_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity'));
  await expect(systemLinks.openUrl(PAGE_URL)).rejects.toThrow('No activity');
});
