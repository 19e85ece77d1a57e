import { type FileHandle, open } from 'node:fs/promises';

// MP4, QuickTime, HEIC and AVIF files are a sequence of boxes (ISO/IEC 14496-12). A box starts
// with a 32-bit size and a four-letter type; size 1 means that a 64-bit size follows.
const TYPE_OFFSET = 4;
const HEADER_SIZE = 8;
const EXTENDED_HEADER_SIZE = 16;
const EXTENDED_SIZE_MARKER = 1;
/** Far more than a real file has, and a bound on the work that a malformed one causes. */
const MAX_BOX_COUNT = 10_000;

async function readBoxHeader(
  file: FileHandle,
  position: number,
): Promise<{ type: string; size: number }> {
  const { buffer } = await file.read({ buffer: Buffer.alloc(EXTENDED_HEADER_SIZE), position });
  const size = buffer.readUInt32BE();
  return {
    type: buffer.toString('latin1', TYPE_OFFSET, HEADER_SIZE),
    size: size === EXTENDED_SIZE_MARKER ? Number(buffer.readBigUInt64BE(HEADER_SIZE)) : size,
  };
}

/**
 * Throws if the media data box of an ISO base media file extends past the end of the file.
 * libheif and mediabunny both accept such a file and return a partial picture or video.
 */
export async function assertCompleteMediaData(filePath: string): Promise<void> {
  const file = await open(filePath);
  try {
    const { size: fileSize } = await file.stat();
    let position = 0;
    for (let boxCount = 0; boxCount < MAX_BOX_COUNT && position < fileSize; boxCount++) {
      const box = await readBoxHeader(file, position);
      if (box.type === 'mdat' && position + box.size > fileSize) {
        throw new Error(`The mdat box ends at ${position + box.size} of ${fileSize} bytes.`);
      }
      // Size 0 marks a last box of unstated length.
      position = box.size === 0 ? fileSize : position + box.size;
    }
  } finally {
    await file.close();
  }
}
