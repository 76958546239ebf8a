import { RuleError } from '@roadtill/core';
import { PNG } from 'pngjs';

// The file signature, then the length and type of the IHDR chunk.
const PNG_PREFIX = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const IHDR_OFFSETS = { width: 16, height: 20, interlace: 28, end: 33 };
const MAX_PIXELS = 4_000_000;

const createFileError = (message) => new RuleError('invalid', message, { field: 'file' });

// A small file can decode to gigabytes. pngjs bounds its output by the last IHDR chunk, and only without interlacing.
function assertBoundedSize(image) {
  const pixelCount = image.readUInt32BE(IHDR_OFFSETS.width) * image.readUInt32BE(IHDR_OFFSETS.height);
  if (pixelCount === 0 || pixelCount > MAX_PIXELS) throw createFileError('A signature has from 1 to 4,000,000 pixels.');
  if (image[IHDR_OFFSETS.interlace] !== 0) throw createFileError('Save the signature as a PNG without interlacing.');
}

/** Throws unless the Buffer `image` is a complete PNG. */
export function assertPng(image) {
  if (image.length < IHDR_OFFSETS.end || !image.subarray(0, PNG_PREFIX.length).equals(PNG_PREFIX)) {
    throw createFileError('A signature must be a PNG image.');
  }
  assertBoundedSize(image);
  if (hasSecondHeader(image) || !isDecodable(image)) throw createFileError('This PNG image is damaged.');
}

function hasSecondHeader(image) {
  // A chunk is a 4-byte length, a 4-byte type, its data and a 4-byte checksum.
  for (let offset = IHDR_OFFSETS.end; offset + 8 <= image.length; offset += image.readUInt32BE(offset) + 12) {
    if (image.toString('latin1', offset + 4, offset + 8) === 'IHDR') return true;
  }
  return false;
}

function isDecodable(image) {
  try {
    PNG.sync.read(image);
    return true;
  } catch {
    return false;
  }
}
