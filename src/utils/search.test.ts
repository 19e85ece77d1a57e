import searchCases from '../../server/src/logbook/search-cases.json';
import { splitByMatches } from './highlight';
import { containsAllWords, normalizeText, parseSearchWords } from './search';

describe('the cases shared with the server', () => {
  it.each(searchCases)('$title', ({ text, query, isMatch }) => {
    expect(containsAllWords(normalizeText(text), parseSearchWords(query))).toBe(isMatch);
  });

  it.each(searchCases.filter(({ isMatch, query }) => isMatch && query.trim()))(
    'highlights every word: $title',
    ({ text, query }) => {
      const words = parseSearchWords(query);

      const matches = splitByMatches(text, words).filter(segment => segment.isMatch);

      const highlightedText = normalizeText(matches.map(match => match.text).join(' '));
      expect(containsAllWords(highlightedText, words)).toBe(true);
    },
  );
});
