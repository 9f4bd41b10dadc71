import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export function getProjectPath(relativePath) {
  return path.join(__dirname, '../../..', relativePath);
}

export function readText(relativePath) {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

export function readJson(relativePath) {
  return JSON.parse(readText(relativePath));
}

/** Attributes become properties; `listTags` always parse to arrays. */
export function readXml(relativePath, listTags = []) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tagName => listTags.includes(tagName),
  }).parse(readText(relativePath), true);
}

export function readPngHeader(relativePath) {
  const bytes = readFileSync(getProjectPath(relativePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    // PNG color types 4 and 6 have an alpha channel.
    hasAlpha: bytes.readUInt8(25) >= 4,
  };
}
