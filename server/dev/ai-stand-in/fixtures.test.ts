import sharp from 'sharp';
import { expect, it } from 'vitest';
import { readSampleImage } from '../../test-utils/ai-server.js';
import { findAnalysisFixture } from './analysis-fixtures.js';
import fixturesByImage from './analysis-fixtures.json' with { type: 'json' };
import { findSubstituteFixture } from './substitute-fixtures.js';

function listSubstituteNames(ingredient: string, avoid: string[] = []) {
  return findSubstituteFixture({ ingredient, avoid }).suggestions.map(({ name }) => name);
}

it.each(Object.entries(fixturesByImage))(
  'recognises %s after rotation and cropping',
  async (fileName, fixture) => {
    const image = sharp(await readSampleImage(fileName))
      .rotate(90)
      .resize(400, 400);

    expect(await findAnalysisFixture(await image.toBuffer())).toMatchObject(fixture);
  },
);

it.each(Object.values(fixturesByImage))('has substitutes for $ingredient', ({ ingredient }) => {
  expect(listSubstituteNames(ingredient).join()).not.toContain('Sample');
});

it.each(['Dairy', 'vegan', 'lactose-free'])('respects the exclusion "%s"', exclusion => {
  expect(listSubstituteNames('Buttermilk', [exclusion])).toEqual([
    'Soya milk and cider vinegar',
    'Oat milk and lemon juice',
    'Coconut yoghurt, thinned',
    'Light coconut milk and lime juice',
  ]);
});

it('answers an unknown ingredient with marked sample text', () => {
  expect(listSubstituteNames('Lemon sole')).toEqual([
    'Sample substitute 1',
    'Sample substitute 2',
    'Sample substitute 3',
  ]);
});
