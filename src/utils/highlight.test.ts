import { createExcerpt, splitByMatches } from './highlight';
import { parseSearchWords } from './search';

function bracketMatches(text: string, query: string) {
  return splitByMatches(text, parseSearchWords(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitByMatches', () => {
  it.each([
    ['Crème fraîche', 'creme', '[Crème] fraîche'],
    ['Œufs de caille', 'oeuf', '[Œuf]s de caille'],
    ['Œufs de caille', 'euf', '[Œuf]s de caille'],
    ['Bœuf, Weißwurst, thon', 'thon', 'Bœuf, Weißwurst, [thon]'],
    ['Cafe\u0301 noir', 'cafe', '[Cafe\u0301] noir'],
    ['🍋🍋 lemons', 'lemon', '🍋🍋 [lemon]s'],
    ['고추장 소스', '소스', '고추장 [소스]'],
    ['Rungis, then Rungis', 'rungis', '[Rungis], then [Rungis]'],
    ['Buttermilk', 'butter term', '[Butterm]ilk'],
    ['35% (fat)', '% (', '35[%] [(]fat)'],
    ['Saffron', 'lemon', 'Saffron'],
  ])('marks "%s" for "%s"', (text, query, expected) => {
    expect(bracketMatches(text, query)).toBe(expected);
  });
});

describe('createExcerpt', () => {
  it('keeps the start of a text that matches early', () => {
    expect(createExcerpt('Bought at\nRungis', ['rungis'])).toBe('Bought at Rungis');
  });

  it('starts at a whole word shortly before a late match', () => {
    const text = 'The trays are packed overnight and come straight from Rungis by lorry.';

    expect(createExcerpt(text, ['rungis'])).toBe('…and come straight from Rungis by lorry.');
  });

  it('shortens a script without spaces', () => {
    expect(createExcerpt(`${'あ'.repeat(40)}築地`, ['築地'])).toBe(`…${'あ'.repeat(24)}築地`);
  });
});
