const CONSOLE_URL = 'https://platform.claude.com';

// Pages of the Anthropic Console. They open in the system browser.
export const CONSOLE_LINKS = {
  keys: `${CONSOLE_URL}/settings/keys`,
  billing: `${CONSOLE_URL}/settings/billing`,
  limits: `${CONSOLE_URL}/settings/limits`,
};
