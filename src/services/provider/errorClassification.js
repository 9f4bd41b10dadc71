import { tryParseJson } from '../../utils/json.js';

const ERROR_KIND_BY_STATUS = new Map([
  [401, 'invalidKey'],
  [402, 'noCredit'],
  [403, 'accessDenied'],
  [404, 'modelUnavailable'],
  [429, 'rateLimited'],
]);

// An error event follows HTTP 200, so its type stands in for the status.
const STATUS_BY_ERROR_TYPE = new Map([
  ['invalid_request_error', 400],
  ['authentication_error', 401],
  ['billing_error', 402],
  ['permission_error', 403],
  ['not_found_error', 404],
  ['request_too_large', 413],
  ['rate_limit_error', 429],
]);

const SPEND_LIMIT_ERROR_CODES = [
  'enforced_spend_limit_reached',
  'contract_spend_limit_reached',
];

// These failures have no error_code; only the message identifies them.
const MESSAGE_RULES = [
  { pattern: /credit balance/i, errorKind: 'noCredit' },
  { pattern: /API usage limits/i, errorKind: 'spendLimit' },
  { pattern: /anthropic-workspace-id/i, errorKind: 'workspaceRequired' },
];

function findAccountErrorKind(error) {
  if (SPEND_LIMIT_ERROR_CODES.includes(error?.details?.error_code)) {
    return 'spendLimit';
  }
  const message = typeof error?.message === 'string' ? error.message : '';
  return MESSAGE_RULES.find(rule => rule.pattern.test(message))?.errorKind;
}

function classifyError(status, error) {
  if (status >= 500) {
    return 'serviceBusy';
  }
  const accountErrorKind =
    status === 400 || status === 429 ? findAccountErrorKind(error) : undefined;
  return (
    accountErrorKind ?? ERROR_KIND_BY_STATUS.get(status) ?? 'requestRejected'
  );
}

/** Returns the errorKind of a non-200 response. bodyText need not be JSON. */
export function classifyHttpError(status, bodyText) {
  return classifyError(status, tryParseJson(bodyText)?.error);
}

/** Returns the errorKind for the error object of a stream's error event. */
export function classifyStreamError(error) {
  return classifyError(STATUS_BY_ERROR_TYPE.get(error?.type) ?? 500, error);
}
