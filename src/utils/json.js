/** Returns the value that text encodes, or undefined if text is not JSON. */
export function tryParseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isJsonObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the object that text encodes, or {} if text is null or anything else. */
export function parseJsonObject(text) {
  const value = tryParseJson(text);
  return isJsonObject(value) ? value : {};
}
