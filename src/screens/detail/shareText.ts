import type { Find } from '../../services/apiTypes';
import { listFindNotes } from '../../utils/findNotes';
import { formatPrice } from '../../utils/price';
import { joinParts } from '../../utils/text';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

/** Formats `find` for a message to someone who may not have the app. */
export function formatShareText(find: Find): string {
  const position = [find.lat, find.lng]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join('%2C');
  return [
    joinParts(find.ingredient, formatPrice(find)),
    joinParts(find.supplierName, find.placeLabel),
    ...listFindNotes(find).map(({ label, text }) => `${label}: ${text}`),
    `https://www.google.com/maps/search/?api=1&query=${position}`,
  ]
    .filter(Boolean)
    .join('\n');
}
