/* global atob */

const START_OF_IMAGE = '\xff\xd8';
const END_OF_IMAGE = '\xff\xd9';
const START_OF_SCAN = '\xff\xda';
const HUFFMAN_TABLE = '\xff\xc4';
// Baseline, extended sequential and progressive: the frames that PDF supports.
const START_OF_FRAME_MARKERS = ['\xff\xc0', '\xff\xc1', '\xff\xc2'];
const MARKER_LENGTH = 2;
const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;

function decodeBase64(base64) {
  try {
    return atob(base64);
  } catch {
    return '';
  }
}

function readUint16(binary, offset) {
  return binary.charCodeAt(offset) * 256 + binary.charCodeAt(offset + 1);
}

/** Returns the header segments and the remaining data, or null for a malformed or truncated file. */
function splitSegments(binary) {
  if (!binary.startsWith(START_OF_IMAGE)) {
    return null;
  }
  const segments = [];
  let offset = MARKER_LENGTH;
  while (!binary.startsWith(START_OF_SCAN, offset)) {
    const segmentLength = readUint16(binary, offset + MARKER_LENGTH);
    if (binary[offset] !== '\xff' || Number.isNaN(segmentLength)) {
      return null;
    }
    const endOffset = offset + MARKER_LENGTH + segmentLength;
    segments.push(binary.slice(offset, endOffset));
    offset = endOffset;
  }
  return binary.lastIndexOf(END_OF_IMAGE) > offset
    ? { segments, scanData: binary.slice(offset) }
    : null;
}

// jsPDF reads a Huffman table that precedes the frame header as the image
// size, so the tables move to the end of the header, where they are as valid.
function joinSegments({ segments, scanData }) {
  return [
    START_OF_IMAGE,
    ...segments.filter(segment => !segment.startsWith(HUFFMAN_TABLE)),
    ...segments.filter(segment => segment.startsWith(HUFFMAN_TABLE)),
    scanData,
  ].join('');
}

// Given a string with a header that it does not know, jsPDF requests it as a URL.
function convertToBytes(binary) {
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/**
 * Returns `{ bytes, width, height }`, or null when photoBase64 is null or its
 * structure is not that of a complete JPEG. Pixel data is not decoded.
 */
export function decodePhoto(photoBase64) {
  const jpeg = splitSegments(decodeBase64(photoBase64 ?? ''));
  const frame = jpeg?.segments.find(segment =>
    START_OF_FRAME_MARKERS.includes(segment.slice(0, MARKER_LENGTH)),
  );
  if (!frame) {
    return null;
  }
  const width = readUint16(frame, FRAME_WIDTH_OFFSET);
  const height = readUint16(frame, FRAME_HEIGHT_OFFSET);
  return width > 0 && height > 0
    ? { bytes: convertToBytes(joinSegments(jpeg)), width, height }
    : null;
}
