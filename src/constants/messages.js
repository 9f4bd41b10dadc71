import {
  MAX_API_KEY_LENGTH,
  MAX_PHOTO_ASPECT_RATIO,
  MAX_REPORT_COUNT,
  MIN_API_KEY_LENGTH,
  MIN_PHOTO_SIDE_PX,
} from './limits.js';
import { CONSOLE_LINKS } from './links.js';
import { ROUTES } from './routes.js';

const SETTINGS_FIX = { label: 'Go to Settings', routeName: ROUTES.settings };
const HISTORY_FIX = { label: 'Go to History', routeName: ROUTES.history };

// By errorKind. Generate and Test Key share these. fix is where the agent can
// remove the cause: a screen (routeName) or a web page (url).
export const ERROR_MESSAGES = {
  offline: {
    icon: 'wifi-off',
    heading: 'No connection.',
    advice: 'Nothing was sent. Try again when you’re back online.',
  },
  invalidKey: {
    icon: 'key-alert-outline',
    heading: 'Invalid API key',
    advice:
      'Anthropic didn’t accept this key, so it may be mistyped, expired or revoked. Replace it with a new one.',
    fix: SETTINGS_FIX,
  },
  rateLimited: {
    icon: 'speedometer',
    heading: 'Rate limited — wait and retry.',
    advice: 'Your key sent too many requests at once. Give it a minute.',
  },
  serviceBusy: {
    icon: 'cloud-clock-outline',
    heading: 'Service busy.',
    advice: 'Anthropic can’t answer right now. Try again in a minute.',
  },
  timeout: {
    icon: 'timer-sand-complete',
    heading: 'Took too long.',
    advice:
      'There was no full answer after 90 seconds. Try again where the signal is stronger.',
  },
  incompleteReport: {
    icon: 'file-alert-outline',
    heading: 'The report came back incomplete — try again.',
    advice: 'Two attempts arrived with parts missing, so nothing was saved.',
  },
  notARoom: {
    icon: 'image-search-outline',
    heading: "This photo doesn't look like a room",
    advice: 'A wide shot of one room or patio works best.',
    fix: {
      label: 'Choose another photo',
      routeName: ROUTES.newReport,
      shouldPickPhoto: true,
    },
  },
  connectionLost: {
    icon: 'access-point-network-off',
    heading: 'The connection dropped',
    advice:
      'Check your signal and try again, keeping StageBrief on screen until it finishes.',
  },
  noCredit: {
    icon: 'credit-card-outline',
    heading: 'Your account needs credit',
    advice:
      'Your key is fine. Add API credit in the Anthropic Console, since a Claude subscription doesn’t include any.',
    fix: { label: 'Add credit', url: CONSOLE_LINKS.billing },
  },
  spendLimit: {
    icon: 'cash-lock',
    heading: 'Spending limit reached',
    advice:
      'Your Anthropic account has hit its monthly cap. Raise the limit in the Anthropic Console to continue.',
    fix: { label: 'Review limits', url: CONSOLE_LINKS.limits },
  },
  workspaceRequired: {
    icon: 'key-chain-variant',
    heading: 'This key needs a workspace',
    advice:
      'It covers several workspaces. Create a key for a single workspace in the Anthropic Console and use that one.',
    fix: SETTINGS_FIX,
  },
  accessDenied: {
    icon: 'shield-lock-outline',
    heading: 'Anthropic denied access',
    advice:
      'Check your account’s verification and region in the Anthropic Console, or use another key.',
    fix: SETTINGS_FIX,
  },
  modelUnavailable: {
    icon: 'swap-horizontal',
    heading: 'This model isn’t available',
    advice:
      'It has been retired or isn’t open to your account. Choose the other model in Settings.',
    fix: { ...SETTINGS_FIX, params: { shouldShowModels: true } },
  },
  refused: {
    icon: 'hand-back-left-outline',
    heading: 'The AI declined this request',
    advice: 'Go back and try a different photo, or reword your notes.',
  },
  requestRejected: {
    icon: 'alert-circle-outline',
    heading: 'Anthropic rejected the request',
    advice:
      'Check your account in the Anthropic Console and update StageBrief, then try again.',
  },
  reportLimit: {
    icon: 'archive-alert-outline',
    heading: 'History is full',
    advice: `StageBrief holds ${MAX_REPORT_COUNT.toLocaleString('en-US')} reports, so nothing was sent. Delete an old report to make room.`,
    fix: HISTORY_FIX,
  },
  saveFailed: {
    icon: 'content-save-alert-outline',
    heading: 'The report couldn’t be saved',
    advice:
      'Your phone may be out of space. Free some up, then tap Retry to save this report at no extra cost.',
  },
  storageUnavailable: {
    icon: 'database-alert-outline',
    heading: 'Your saved data couldn’t be opened',
    advice:
      'Nothing has been deleted. Try again, and restart your phone if this continues.',
  },
  newerFormat: {
    icon: 'cellphone-arrow-down',
    heading: 'Update StageBrief',
    advice:
      'Your reports were saved by a newer version. They are untouched and will open once you update.',
  },
  damagedReport: {
    icon: 'file-alert-outline',
    heading: 'This report can’t be opened',
    advice: 'Its saved copy is damaged. Your other reports aren’t affected.',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    heading: 'Something went wrong',
    advice: 'Your saved reports are safe. Try again to continue.',
  },
};

export const PHOTO_MESSAGES = {
  denied: {
    heading: 'Photo access is off',
    advice:
      'StageBrief needs access to your photos so you can choose a room. Turn it on in your phone’s settings.',
  },
  unreadable: {
    heading: 'That photo couldn’t be opened',
    advice:
      'Its file is damaged, or in a format this phone can’t read. Choose another.',
  },
  emptyFile: {
    heading: 'That photo’s file is empty',
    advice:
      'If it’s in iCloud, it didn’t download: open it in Photos first. Otherwise, your phone may be out of space.',
  },
  tooSmall: {
    heading: 'That photo is too small',
    advice: `Choose one that is at least ${MIN_PHOTO_SIDE_PX} pixels on each side.`,
  },
  tooNarrow: {
    heading: 'That photo is too long and narrow',
    advice: `One side is over ${MAX_PHOTO_ASPECT_RATIO} times the other. Crop it or choose another.`,
  },
  tooLarge: {
    heading: 'That photo is too large to send',
    advice: 'It is over 5 MB even after shrinking. Choose another.',
  },
  preparationFailed: {
    heading: 'That photo couldn’t be prepared',
    advice: 'Your phone may be out of space. Free some up or choose another.',
  },
  copyFailed: {
    heading: 'That report’s photo couldn’t be loaded',
    advice: 'Your choices are filled in. Choose the photo again.',
  },
};

export const API_KEY_MESSAGES = {
  missing: 'Paste your API key first.',
  wrongPrefix: 'An Anthropic API key starts with “sk-ant-”, in lowercase.',
  wrongLength: `A key is ${MIN_API_KEY_LENGTH} to ${MAX_API_KEY_LENGTH} characters long. Copy the whole key and paste it again.`,
  wrongCharacter:
    'This has a character that keys never contain. Copy the key and paste it again.',
  adminKey:
    'This is an admin key, which can’t write reports. Create a regular API key in the Anthropic Console.',
  oauthToken:
    'This is an OAuth sign-in token. Create a regular API key in the Anthropic Console.',
};
