import { Share } from 'react-native';
import { shareSheet } from '../../../src/services/device/shareSheet.js';

const share = jest.spyOn(Share, 'share');

test('shares the text with no title or URL', async () => {
  share.mockResolvedValue({ action: 'sharedAction' });
  await shareSheet.shareText('Bright kitchen.');
  expect(share).toHaveBeenCalledWith({ message: 'Bright kitchen.' });
});

test('resolves when the sheet is dismissed', async () => {
  share.mockResolvedValue({ action: 'dismissedAction' });
  await expect(shareSheet.shareText('Text')).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  share.mockRejectedValue(new Error('No activity'));
  await expect(shareSheet.shareText('Text')).rejects.toThrow('No activity');
});
