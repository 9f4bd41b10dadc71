import { Share } from 'react-native';

/** Resolves to nothing: Android reports success as soon as the sheet opens. */
async function shareText(text) {
  await Share.share({ message: text });
}

export const shareSheet = { shareText };
