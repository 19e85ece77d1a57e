import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

// Video and HEIC processing forks a source file, which Node loads only with tsx.
process.execArgv.push('--import', 'tsx');

/** An ISO 6709 position, as phones write it into videos. */
export const VIDEO_LOCATION = '+43.5813+007.1249/';

/** The avcC record of an H.264 baseline stream. Nothing decodes the fixtures' frames. */
const AVC_DESCRIPTION = Buffer.from('0142c00affe100086742c00ada25b01001000468ce0fc8', 'hex');
const NAL_LENGTH_SIZE = 4;
const IDR_NAL_HEADER = 0x65;

/** Returns a sharp pipeline for a yellow image. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'yellow' } });
}

export function createPhoto(width?: number, height?: number) {
  return createImage(width, height).jpeg().toBuffer();
}

function createKeyFrame(byteSize, index) {
  const frame = Buffer.alloc(byteSize, index + 1);
  frame.writeUInt32BE(byteSize - NAL_LENGTH_SIZE);
  frame[NAL_LENGTH_SIZE] = IDR_NAL_HEADER;
  return frame;
}

/** Returns a 640×360 QuickTime file with a location tag, whose frames each have distinct bytes. */
export async function createVideo({ durationSec = 2, rotation = 0, frameByteSize = 1000 } = {}) {
  const frameCount = 20;
  const frameDuration = durationSec / frameCount;
  const format = new MovOutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation });
  output.setMetadataTags({ raw: { '©xyz': VIDEO_LOCATION } });
  await output.start();
  const decoderConfig = {
    codec: 'avc1.42c00a',
    codedWidth: 640,
    codedHeight: 360,
    description: AVC_DESCRIPTION,
  };
  for (let index = 0; index < frameCount; index++) {
    const frame = createKeyFrame(frameByteSize, index);
    const packet = new EncodedPacket(frame, 'key', index * frameDuration, frameDuration);
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
