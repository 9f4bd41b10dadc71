import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../../src/services/device/clipboard.js';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copyText writes the text to the clipboard', () => {
  clipboard.copyText('#F3EFE7');
  expect(Clipboard.setString).toHaveBeenCalledWith('#F3EFE7');
});
