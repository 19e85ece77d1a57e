import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import fixturesByImage from './analysis-fixtures.json' with { type: 'json' };

const SAMPLE_IMAGE_DIRECTORY = new URL('../sample-images/', import.meta.url);
const SIGNATURE_EDGE_PIXELS = 16;
const CHANNEL_NAMES = ['red', 'green', 'blue'] as const;
const EMPTY_OPTIONAL_FIELDS = {
  alternatives: [],
  priceAmount: null,
  priceCurrency: null,
  priceUnit: null,
  supplierName: null,
};

/** Returns each channel's sorted values, which survive resizing, cropping and rotation. */
async function getColourSignature(image: Buffer): Promise<number[]> {
  const channels = await Promise.all(
    CHANNEL_NAMES.map(channelName =>
      sharp(image)
        .resize(SIGNATURE_EDGE_PIXELS, SIGNATURE_EDGE_PIXELS, { fit: 'fill' })
        .extractChannel(channelName)
        .raw()
        .toBuffer(),
    ),
  );
  return channels.flatMap(channel => [...channel.sort()]);
}

const samples = await Promise.all(
  Object.entries(fixturesByImage).map(async ([fileName, fixture]) => ({
    fixture,
    signature: await getColourSignature(await readFile(new URL(fileName, SAMPLE_IMAGE_DIRECTORY))),
  })),
);

/** Returns the analysis of the sample image whose colours are nearest to those of `image`. */
export async function findAnalysisFixture(image: Buffer): Promise<object> {
  const signature = await getColourSignature(image);
  const getDistance = (sample: { signature: number[] }): number =>
    Math.hypot(...sample.signature.map((value, index) => value - (signature[index] ?? 0)));
  const nearestSample = samples.reduce((nearest, sample) =>
    getDistance(sample) < getDistance(nearest) ? sample : nearest,
  );
  return { ...EMPTY_OPTIONAL_FIELDS, ...nearestSample.fixture };
}
