import type { EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { insertUnlessConflicting } from '../database/sql.js';
import { MAX_MEDIA_COUNT, type UpdateFindRequest } from '../finds/finds.schemas.js';
import { queueFileDeletion } from './file-deletion.service.js';
import { MediaItem } from './media-item.entity.js';
import type { NewMediaItem } from './media.schemas.js';

type MediaChanges = Pick<UpdateFindRequest, 'addedMedia' | 'removedMediaIds' | 'mediaOrder'>;

async function removeItem(manager: EntityManager, item: MediaItem): Promise<void> {
  await manager.delete(MediaItem, item.id);
  if (item.storageKey) {
    await queueFileDeletion(manager, item.storageKey);
  }
}

async function insertItem(
  manager: EntityManager,
  findId: string,
  { id, kind, width, height, durationSec }: NewMediaItem,
  order: number,
): Promise<void> {
  const item = { id, findId, kind, width, height, order };
  const roundedDuration = durationSec ? Math.round(durationSec) : null;
  if (
    !(await insertUnlessConflicting(manager, MediaItem, { ...item, durationSec: roundedDuration }))
  ) {
    throw new ApiError('id_conflict', `Media id ${id} is already in use.`);
  }
}

/** Sorts by the declared `order`, which defaults to the index in the request. */
function sortNewItems(items: NewMediaItem[]): NewMediaItem[] {
  return items
    .map((item, index) => ({ ...item, order: item.order ?? index }))
    .sort((first, second) => first.order - second.order);
}

/**
 * Removes, appends and reorders a find's media, and numbers them from 0. Adding a present item or
 * removing an absent one has no effect, which makes a repeated request safe.
 */
export async function changeMediaList(
  manager: EntityManager,
  findId: string,
  { addedMedia = [], removedMediaIds = [], mediaOrder = [] }: MediaChanges,
): Promise<void> {
  const storedItems = await manager.find(MediaItem, { where: { findId }, order: { order: 'ASC' } });
  const ids = [...storedItems, ...sortNewItems(addedMedia)]
    .map(item => item.id)
    .filter(id => !removedMediaIds.includes(id));
  const orderedIds = [...new Set([...mediaOrder.filter(id => ids.includes(id)), ...ids])];
  if (orderedIds.length > MAX_MEDIA_COUNT) {
    throw new ApiError(
      'too_many_media_items',
      `A find has at most ${MAX_MEDIA_COUNT} media items.`,
    );
  }

  for (const item of storedItems) {
    const order = orderedIds.indexOf(item.id);
    if (order === -1) {
      await removeItem(manager, item);
    } else if (order !== item.order) {
      await manager.update(MediaItem, item.id, { order });
    }
  }
  for (const [order, id] of orderedIds.entries()) {
    const newItem = addedMedia.find(item => item.id === id);
    if (newItem && !storedItems.some(item => item.id === id)) {
      await insertItem(manager, findId, newItem, order);
    }
  }
}
