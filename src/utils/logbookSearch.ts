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

function hasOwnNoteWith(visits: Visit[], userId: string, word: string): boolean {
  return visits.some(visit => visit.userId === userId && getVisitSearchText(visit).includes(word));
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
  // A find's text is scanned once, however many entries it has. The value is the words it lacks.
  const noteWordsByFind = new Map<Find, string[]>();
  for (const find of distinctFinds) {
    if (filter.category === null || find.category === filter.category) {
      const searchText = getFindSearchText(find);
      const noteWords = filter.words.filter(word => !searchText.includes(word));
      if (noteWords.every(word => hasOwnNoteWith(find.visits, userId, word))) {
        noteWordsByFind.set(find, noteWords);
      }
    }
  }
  const isFindMatch = ({ find }: LogbookEntry): boolean => noteWordsByFind.has(find);
  const isVisitMatch = ({ find, visit }: LogbookEntry): boolean | undefined =>
    noteWordsByFind.get(find)?.every(word => visit && getVisitSearchText(visit).includes(word));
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
