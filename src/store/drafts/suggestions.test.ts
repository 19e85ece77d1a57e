import { buildDraft, buildPhotoAnalysis } from '../../../test-utils/draftFactories';
import {
  acceptSuggestion,
  applyAnalysis,
  editFields,
  getSuggestion,
  hasAppliedSuggestion,
  undoAnalysis,
} from './suggestions';

const PHOTO_ID = 'photo-1';
const lemons = buildPhotoAnalysis();
const pricedLemons = buildPhotoAnalysis({
  priceAmount: '6.5',
  priceCurrency: 'EUR',
  priceUnit: 'kg',
  supplierName: 'Chez Odile',
});

describe('applyAnalysis', () => {
  it('fills the empty fields', () => {
    expect(applyAnalysis(buildDraft(), PHOTO_ID, pricedLemons).fields).toMatchObject({
      ingredient: 'Lemons',
      category: 'produce',
      notesQuality: 'Firm and bright.',
      supplierName: 'Chez Odile',
      priceAmount: '6.50',
      priceCurrency: 'EUR',
      priceUnit: 'kg',
    });
  });

  it.each([
    ['ingredient', { ingredient: 'Citron' }],
    ['category', { category: 'pantry' }],
    ['price', { priceAmount: '5', priceCurrency: null }],
    ['price', { priceAmount: '', priceCurrency: 'USD' }],
  ] as const)('only offers the %s when the chef entered %j', (key, fields) => {
    const draft = applyAnalysis(buildDraft(fields), PHOTO_ID, pricedLemons);

    expect(draft.fields).toMatchObject(fields);
    expect(getSuggestion(draft, key)?.status).toBe('offered');
  });

  it('does not mark a value that the chef had already entered', () => {
    const draft = applyAnalysis(buildDraft({ category: 'produce' }), PHOTO_ID, lemons);

    expect(getSuggestion(draft, 'category')).toBeUndefined();
  });

  it('replaces what an earlier photo filled', () => {
    const draft = applyAnalysis(buildDraft(), PHOTO_ID, pricedLemons);

    const { fields } = applyAnalysis(draft, PHOTO_ID, buildPhotoAnalysis({ ingredient: 'Limes' }));

    expect(fields).toMatchObject({ ingredient: 'Limes', priceAmount: '', supplierName: '' });
  });

  it('keeps an alternative that the chef picked from an earlier photo', () => {
    const draft = acceptSuggestion(applyAnalysis(buildDraft(), PHOTO_ID, lemons), 'ingredient', {
      ingredient: 'Citron',
    });

    expect(applyAnalysis(draft, PHOTO_ID, lemons).fields.ingredient).toBe('Citron');
  });
});

describe('editFields', () => {
  it('ends only the suggestion that is edited', () => {
    const draft = editFields(applyAnalysis(buildDraft(), PHOTO_ID, lemons), {
      ingredient: 'Lemon',
    });

    expect(draft.analysis?.suggestions.map(({ key }) => key)).toEqual(['category', 'notesQuality']);
  });

  it('keeps an offer while the chef types something else', () => {
    const draft = applyAnalysis(buildDraft({ ingredient: 'Cit' }), PHOTO_ID, lemons);

    const edited = editFields(draft, { ingredient: 'Citron' });

    expect(getSuggestion(edited, 'ingredient')?.status).toBe('offered');
  });
});

describe('undoAnalysis', () => {
  it('clears the filled fields and keeps those edited since', () => {
    const draft = editFields(applyAnalysis(buildDraft(), PHOTO_ID, pricedLemons), {
      notesQuality: 'Soft',
    });

    expect(undoAnalysis(draft).fields).toEqual(buildDraft({ notesQuality: 'Soft' }).fields);
  });

  it('restores the latest text that an accepted offer replaced', () => {
    const offered = applyAnalysis(buildDraft({ ingredient: 'Cit' }), PHOTO_ID, lemons);
    const edited = editFields(offered, { ingredient: 'Citron' });

    const accepted = acceptSuggestion(edited, 'ingredient', { ingredient: 'Lemons' });

    expect(undoAnalysis(accepted).fields.ingredient).toBe('Citron');
  });
});

describe('hasAppliedSuggestion', () => {
  const chefFields = { ingredient: 'Citron', category: 'pantry', notesQuality: 'Soft' } as const;
  const filled = applyAnalysis(buildDraft(), PHOTO_ID, lemons);

  it.each([
    ['kept', filled, true],
    ['undone', undoAnalysis(filled), false],
    ['all edited', editFields(filled, chefFields), false],
    ['only offered', applyAnalysis(buildDraft(chefFields), PHOTO_ID, lemons), false],
  ])('tells whether suggestions that are %s count', (_name, draft, expected) => {
    expect(hasAppliedSuggestion(draft)).toBe(expected);
  });
});
