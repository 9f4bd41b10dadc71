import { findProperty } from '../utils/properties.js';
import { collapseWhitespace, getComparisonKey } from '../utils/text.js';

/** Returns the values of the form state that a generation job works on. */
export function getGenerationInput(form) {
  return {
    photo: form.photo,
    roomType: form.roomType,
    listingType: form.listingType,
    priceBracket: form.priceBracket,
    notes: form.notes.trim(),
    propertyName: collapseWhitespace(form.propertyName),
  };
}

/** Returns the name as the property's earlier reports spell it. */
export function getCanonicalPropertyName(input, properties) {
  return (
    findProperty(properties, input.propertyName)?.name ?? input.propertyName
  );
}

/** Returns the roomId of the report that is run again, while its photo and property are unchanged. */
export function findInheritedRoomId({ photo, propertyName }) {
  const { sourceReport } = photo;
  const isSameRoom =
    sourceReport &&
    getComparisonKey(sourceReport.propertyName) ===
      getComparisonKey(propertyName);
  return isSameRoom ? sourceReport.roomId : null;
}
