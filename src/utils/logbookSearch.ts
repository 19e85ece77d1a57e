import type { Find, Visit } from '../services/apiTypes';
import type { Category } from './categories';
import { listFindNotes } from './findNotes';
import { createExcerpt } from './highlight';
import type { Logbook, LogbookEntries, LogbookEntry } from './logbook';
import { getFindSearchText, normalizeText } from './search';

export interface LogbookFilter {
  /** From `parseSearchWords`. */
  words: string[];
  category: Category | null;
}

export interface Passage {
  label: string;
  text: string;
}

type MatchSource = 'find' | 'visits' | null;

const searchTextByVisit = new WeakMap<Visit, string>();

function getVisitSearchText(visit: Visit): string {
  let searchText = searchTextByVisit.get(visit);
  if (searchText === undefined) {
    searchText = normalizeText(visit.note ?? '');
    searchTextByVisit.set(visit, searchText);
  }
  return searchText;
}

/** Normalises the text of `finds` ahead of the first search, which would otherwise pay for it. */
export function warmSearchText(finds: Find[], userId: string): void {
  for (const find of finds) {
    getFindSearchText(find);
    find.visits.filter(visit => visit.userId === userId).forEach(getVisitSearchText);
  }
}

/** These loops run 10,000 times a keystroke without a JIT compiler, so they create no closures. */
function hasOwnNoteWith(visits: Visit[], userId: string, word: string): boolean {
  for (const visit of visits) {
    if (visit.note && visit.userId === userId && getVisitSearchText(visit).includes(word)) {
      return true;
    }
  }
  return false;
}

/** Returns where `words` occur: all in the find's text, or some only in `visits`. Else null. */
function locateWords(find: Find, visits: Visit[], userId: string, words: string[]): MatchSource {
  const searchText = getFindSearchText(find);
  let source: MatchSource = 'find';
  for (const word of words) {
    if (!searchText.includes(word)) {
      if (!hasOwnNoteWith(visits, userId, word)) {
        return null;
      }
      source = 'visits';
    }
  }
  return source;
}

export function isFilterActive({ words, category }: LogbookFilter): boolean {
  return words.length > 0 || category !== null;
}

/**
 * Returns each tab's matching entries. A find matches on its text and any of the chef's visit
 * notes, and a visit on its find's text and its own note.
 */
export function filterLogbook(logbook: Logbook, filter: LogbookFilter): LogbookEntries {
  const { entries, distinctFinds, userId } = logbook;
  if (!isFilterActive(filter)) {
    return entries;
  }
  const { words, category } = filter;
  // A find's text is scanned once, however many entries it has.
  const sources = distinctFinds.map(find =>
    category === null || find.category === category
      ? locateWords(find, find.visits, userId, words)
      : null,
  );
  const isFindMatch = ({ findIndex }: LogbookEntry): boolean => sources[findIndex] !== null;
  const isVisitMatch = ({ find, findIndex, visit }: LogbookEntry): boolean =>
    sources[findIndex] === 'visits' && visit
      ? locateWords(find, [visit], userId, words) !== null
      : sources[findIndex] === 'find';
  return {
    explored: entries.explored.filter(isFindMatch),
    finds: entries.finds.filter(isFindMatch),
    visits: entries.visits.filter(isVisitMatch),
  };
}

/** Returns excerpts of the notes that hold the `words` that the row of `entry` does not show. */
export function listPassages(
  { find, visit }: LogbookEntry,
  words: string[],
  userId: string,
): Passage[] {
  const visibleText = normalizeText([find.ingredient, find.supplierName, visit?.note].join('\n'));
  const visitNotes = find.visits
    .filter(other => !visit && other.userId === userId)
    .map(({ note }) => ({ label: 'Your visit', text: note ?? '' }));
  let hiddenWords = words.filter(word => !visibleText.includes(word));
  const passages: Passage[] = [];
  for (const { label, text } of [...listFindNotes(find), ...visitNotes]) {
    if (hiddenWords.length === 0) {
      break;
    }
    const normalizedText = normalizeText(text);
    if (hiddenWords.some(word => normalizedText.includes(word))) {
      passages.push({ label, text: createExcerpt(text, hiddenWords) });
      hiddenWords = hiddenWords.filter(word => !normalizedText.includes(word));
    }
  }
  return passages;
}
