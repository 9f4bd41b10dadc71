import { Linking } from 'react-native';

async function openAppSettings() {
  await Linking.openSettings();
}

async function openUrl(url) {
  await Linking.openURL(url);
}

export const systemLinks = { openAppSettings, openUrl };
