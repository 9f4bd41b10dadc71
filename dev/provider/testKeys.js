// This module also loads in the browser preview, so it imports nothing from Node.

const createKey = name => `sk-ant-api03-test-key-${name}`;

export const VALID_KEY = createKey('valid');
export const ADMIN_KEY = 'sk-ant-admin01-test-key';
export const OAUTH_TOKEN = 'sk-ant-oat01-test-token';

const SCENARIO_DESCRIPTIONS = {
  invalidKey: 'Revoked key (401)',
  rateLimited: 'Rate limit (429)',
  serviceBusy: 'Overloaded (529)',
  timeout: 'Never answers',
  incompleteReport: 'Replies with text that is not JSON, every time',
  notARoom: 'Finds no room in any photo',
  connectionLost: 'Drops the connection partway',
  noCredit: 'Empty credit balance (400)',
  spendLimit: 'Monthly spend cap (429)',
  workspaceRequired: 'Key spans several workspaces (400)',
  accessDenied: 'No permission (403)',
  modelUnavailable: 'Retired model (404)',
  refused: 'The model declines',
  requestRejected: 'Photo cannot be processed (400)',
  cancelled: 'Streams the first sections, then stalls: try Cancel',
  retryThenSuccess: 'First reply is cut short, the retry succeeds',
  overloadedMidStream: 'Streams the first sections, then an error event',
  gatewayError: 'HTML error page from a proxy (502)',
  oversizedReply: 'Reply of more than 1 MB',
  flaggedWording: 'Description that the wording check flags',
  shortestReport: 'Minimal text, with no tasks, item costs or budget basis',
  longestReport: '15 long items, 8 tips and long text',
  shuffledKeys: 'Sections arrive out of order',
  fencedReply: 'Report wrapped in a code fence',
};

/** Maps a scenario name to { key, description }. */
export const TEST_KEYS = Object.fromEntries(
  Object.entries(SCENARIO_DESCRIPTIONS).map(([name, description]) => [
    name,
    { key: createKey(name), description },
  ]),
);
