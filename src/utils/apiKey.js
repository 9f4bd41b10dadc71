import { string } from 'yup';

import { MAX_API_KEY_LENGTH, MIN_API_KEY_LENGTH } from '../constants/limits.js';
import { API_KEY_MESSAGES } from '../constants/messages.js';

const apiKeySchema = string()
  .required(API_KEY_MESSAGES.missing)
  .matches(/^sk-ant-/, API_KEY_MESSAGES.wrongPrefix)
  .matches(/^(?!sk-ant-admin)/, API_KEY_MESSAGES.adminKey)
  .matches(/^(?!sk-ant-oat)/, API_KEY_MESSAGES.oauthToken)
  .min(MIN_API_KEY_LENGTH, API_KEY_MESSAGES.wrongLength)
  .max(MAX_API_KEY_LENGTH, API_KEY_MESSAGES.wrongLength)
  // An HTTP header can carry only printable ASCII.
  .matches(/^[!-~]*$/, API_KEY_MESSAGES.wrongCharacter);

/** Removes the whitespace and zero-width characters that pasting can add. */
export function normalizeApiKey(typedKey) {
  return typedKey.replace(/[\s\u200b-\u200f\u2060]/g, '');
}

/** Returns the message for the first rule that apiKey breaks, or null. */
export function findApiKeyProblem(apiKey) {
  try {
    apiKeySchema.validateSync(apiKey, { abortEarly: false });
    return null;
  } catch (error) {
    return error.errors[0];
  }
}
