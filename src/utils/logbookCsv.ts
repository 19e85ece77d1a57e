import Papa from 'papaparse';
import type { Find } from '../services/apiTypes';
import { CATEGORY_LABELS } from './categories';
import { formatLocalDate } from './dates';
import type { LogbookEntries, LogbookEntry } from './logbook';

/** Without it, Excel reads the file in the system's legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula in a cell of several lines. */
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

const COLUMNS = [
  'Entry',
  'Date',
  'Ingredient',
  'Category',
  'Supplier',
  'Place',
  'Latitude',
  'Longitude',
  'Price',
  'Currency',
  'Per',
  'Quality',
  'Price notes',
  'Availability',
  'Sourcing',
  'Visit outcome',
  'Visit note',
] as const;

/** A numeric cell must be a number here: the formula guard would turn "-17.5" into text. */
type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

function getIdentityCells(find: Find): Row {
  return {
    Ingredient: find.ingredient,
    Category: CATEGORY_LABELS[find.category],
    Supplier: find.supplierName,
    Place: find.placeLabel,
    Latitude: find.lat,
    Longitude: find.lng,
  };
}

function createRow({ find, date, visit }: LogbookEntry): Row {
  if (visit) {
    return {
      ...getIdentityCells(find),
      Entry: 'Visit',
      Date: visit.visitDate,
      'Visit outcome': visit.outcome === 'found' ? 'Confirmed' : 'Not there',
      'Visit note': visit.note,
    };
  }
  return {
    ...getIdentityCells(find),
    Entry: 'Find',
    Date: formatLocalDate(new Date(date)),
    Price: find.priceAmount === null ? null : Number(find.priceAmount),
    Currency: find.priceCurrency,
    Per: find.priceUnit,
    Quality: find.notesQuality,
    'Price notes': find.notesPrice,
    Availability: find.notesAvailability,
    Sourcing: find.notesSourcing,
  };
}

/** Formats the chef's finds, then their visits, as one table. */
export function formatLogbookCsv({ finds, visits }: LogbookEntries): string {
  const data = [...finds, ...visits].map(createRow);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields: [...COLUMNS], data }, { escapeFormulae: FORMULA_PREFIX })
  );
}
