import type { Find } from '../../services/apiTypes';
import { getDistanceMeters } from '../../utils/geo';
import { parseSearchWords } from '../../utils/search';

/** "Fish market" in another region is another supplier, while one farm sells in several towns. */
const MAX_SUPPLIER_DISTANCE_METERS = 50_000;

function getSupplierKey(supplierName: string | null): string {
  return parseSearchWords(supplierName ?? '').join(' ');
}

/** Returns the other finds from the supplier of `find`, newest first. */
export function listSameSupplierFinds(find: Find, finds: Find[]): Find[] {
  const supplierKey = getSupplierKey(find.supplierName);
  if (!supplierKey) {
    return [];
  }
  return finds
    .filter(
      other =>
        other.id !== find.id &&
        getDistanceMeters(find, other) <= MAX_SUPPLIER_DISTANCE_METERS &&
        getSupplierKey(other.supplierName) === supplierKey,
    )
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}
