import type { NewMediaItem } from '../../services/apiTypes';
import type { FindChanges, FindContent } from './operations';

/** The server validates each group as a whole, so a change to one field sends all of them. */
const FIELD_GROUPS = [
  ['ingredient'],
  ['category'],
  ['supplierName'],
  ['notesQuality'],
  ['notesPrice'],
  ['notesAvailability'],
  ['notesSourcing'],
  ['aiAssisted'],
  ['priceAmount', 'priceCurrency', 'priceUnit'],
  ['lat', 'lng', 'placeLabel'],
] satisfies (keyof FindContent)[][];

function getIds(media: NewMediaItem[]): string[] {
  return media.map(item => item.id);
}

/** Returns the changes that turn `original` into `edited`. */
export function diffContent(original: FindContent, edited: FindContent): FindChanges {
  const changedFields = FIELD_GROUPS.filter(group =>
    group.some(field => original[field] !== edited[field]),
  ).flat();
  const fieldChanges: FindChanges = Object.fromEntries(
    changedFields.map(field => [field, edited[field]]),
  );
  const originalIds = getIds(original.media);
  const editedIds = getIds(edited.media);
  if (originalIds.join() === editedIds.join()) {
    return fieldChanges;
  }
  return {
    ...fieldChanges,
    addedMedia: edited.media.filter(item => !originalIds.includes(item.id)),
    removedMediaIds: originalIds.filter(id => !editedIds.includes(id)),
    mediaOrder: editedIds,
  };
}

/** Applying the same `changes` twice gives the same result, as it does on the server. */
export function applyChanges<Content extends FindContent>(
  content: Content,
  changes: FindChanges,
): Omit<Content, 'media'> & { media: (Content['media'][number] | NewMediaItem)[] } {
  const { addedMedia = [], removedMediaIds = [], mediaOrder = [], ...fields } = changes;
  const existingIds = getIds(content.media);
  const getPosition = ({ id }: NewMediaItem): number =>
    mediaOrder.includes(id) ? mediaOrder.indexOf(id) : mediaOrder.length;
  const media = [...content.media, ...addedMedia.filter(item => !existingIds.includes(item.id))]
    .filter(item => !removedMediaIds.includes(item.id))
    .sort((left, right) => getPosition(left) - getPosition(right));
  return { ...content, ...fields, media };
}

/** Returns one set of changes with the effect of `earlier` followed by `later`. */
export function mergeChanges(earlier: FindChanges, later: FindChanges): FindChanges {
  const removedMediaIds = [...(earlier.removedMediaIds ?? []), ...(later.removedMediaIds ?? [])];
  const addedMedia = [...(earlier.addedMedia ?? []), ...(later.addedMedia ?? [])].filter(
    ({ id }, index, items) => !removedMediaIds.includes(id) && getIds(items).indexOf(id) === index,
  );
  const fields = { ...earlier, ...later };
  if (addedMedia.length + removedMediaIds.length === 0) {
    return fields;
  }
  const mediaOrder = fields.mediaOrder?.filter(id => !removedMediaIds.includes(id));
  return { ...fields, addedMedia, removedMediaIds, mediaOrder };
}
