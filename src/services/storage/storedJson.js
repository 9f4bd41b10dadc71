/** Returns the object that storedText encodes, or null if it is absent or corrupt. */
export function parseStoredObject(storedText) {
  try {
    const value = JSON.parse(storedText);
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}
