import type { Find } from '../../services/apiTypes';
import type { PendingUpload } from '../../store/selectors/syncStates';
import type { FindChanges, FindOperation } from '../../store/sync/operations';
import { formatByteSize } from '../../utils/media';

const FIELD_NAMES: Partial<Record<keyof FindChanges, string>> = {
  ingredient: 'name',
  category: 'category',
  supplierName: 'supplier',
  priceAmount: 'price',
  notesQuality: 'notes',
  notesPrice: 'notes',
  notesAvailability: 'notes',
  notesSourcing: 'notes',
  lat: 'location',
  removedMediaIds: 'photos and videos',
};

export function getFindName(find: Find | undefined): string {
  return find?.ingredient ?? 'Deleted find';
}

export function formatTotalSize(uploads: PendingUpload[]): string {
  return formatByteSize(uploads.reduce((total, { file }) => total + file.byteSize, 0));
}

/** Returns "Photo 2" or "Video 1", counting the find's items of the same kind. */
export function getUploadTitle({ find, item }: PendingUpload): string {
  const index = find.media.filter(({ kind }) => kind === item.kind).indexOf(item);
  return `${item.kind === 'photo' ? 'Photo' : 'Video'} ${index + 1}`;
}

export function getOperationTitle(operation: FindOperation): string {
  switch (operation.type) {
    case 'createFind':
      return 'New find';
    case 'updateFind': {
      const names = Object.entries(FIELD_NAMES)
        .filter(([field]) => field in operation.changes)
        .map(([, name]) => name);
      return `Edit to ${[...new Set(names)].join(', ') || 'details'}`;
    }
    case 'deleteFind':
      return 'Deletion';
    case 'createVisit':
      return 'Visit';
    case 'updateVisit':
      return 'Edit to your visit';
    case 'deleteVisit':
      return 'Removal of your visit';
  }
}
