import Clipboard from '@react-native-clipboard/clipboard';

function copyText(text) {
  Clipboard.setString(text);
}

export const clipboard = { copyText };
