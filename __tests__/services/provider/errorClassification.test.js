import fc from 'fast-check';
import {
  classifyHttpError,
  classifyStreamError,
} from '../../../src/services/provider/errorClassification.js';
import { PROPERTY_TEST_OPTIONS } from './fixtures.js';

test.each([
  [400, { message: 'Your credit balance is too low' }, 'noCredit'],
  [400, { message: 'You have reached your API usage limits.' }, 'spendLimit'],
  [400, { message: 'Send anthropic-workspace-id' }, 'workspaceRequired'],
  [400, { details: { error_code: 'organization_on_hold' } }, 'requestRejected'],
  [402, {}, 'noCredit'],
  [413, {}, 'requestRejected'],
  [429, { details: null }, 'rateLimited'],
  [429, { details: { error_code: 'ramp_limit_exceeded' } }, 'rateLimited'],
  [
    429,
    { details: { error_code: 'contract_spend_limit_reached' } },
    'spendLimit',
  ],
  [500, { message: 'Cannot read credit balance' }, 'serviceBusy'],
  [504, {}, 'serviceBusy'],
])('status %i with error %j is %s', (status, error, errorKind) => {
  expect(classifyHttpError(status, JSON.stringify({ error }))).toBe(errorKind);
});

test('a body without a recognized error is classified by status', () => {
  const errorJson = fc.jsonValue().map(error => JSON.stringify({ error }));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), errorJson), bodyText => {
      expect(classifyHttpError(429, bodyText)).toBe('rateLimited');
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

test.each([
  [{ type: 'overloaded_error' }, 'serviceBusy'],
  [{ type: 'api_error' }, 'serviceBusy'],
  [{ type: 'future_error' }, 'serviceBusy'],
  [undefined, 'serviceBusy'],
  [{ type: 'rate_limit_error' }, 'rateLimited'],
  [{ type: 'billing_error' }, 'noCredit'],
  [{ type: 'invalid_request_error' }, 'requestRejected'],
])('the error event %j is %s', (error, errorKind) => {
  expect(classifyStreamError(error)).toBe(errorKind);
});
