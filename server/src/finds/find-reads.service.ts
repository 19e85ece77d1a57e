import type { EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import { formatTimeSql } from '../database/sql.js';
import { IS_VISIBLE_SQL } from './find-access.service.js';
import type { BoundingBox, FindList, FindResponse } from './finds.schemas.js';

export const FIND_PAGE_SIZE = 500;

/** One statement reads a find with its media and visits, so all three match its revision. */
const SELECT_FINDS_SQL = `
  SELECT id, fleet_id AS "fleetId", author_id AS "authorId", ingredient, category,
    supplier_name AS "supplierName", notes_quality AS "notesQuality", notes_price AS "notesPrice",
    notes_availability AS "notesAvailability", notes_sourcing AS "notesSourcing",
    price_amount AS "priceAmount", price_currency AS "priceCurrency", price_unit AS "priceUnit",
    lat, lng, place_label AS "placeLabel", ai_assisted AS "aiAssisted", status, revision,
    ${formatTimeSql('created_at')} AS "createdAt", ${formatTimeSql('updated_at')} AS "updatedAt",
    (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT id, kind, width, height, duration_sec AS "durationSec", "order",
        upload_state AS "uploadState"
      FROM media_items
      WHERE find_id = finds.id AND (upload_state = 'uploaded' OR finds.author_id = $2)
      ORDER BY "order"
    ) item) AS media,
    (SELECT coalesce(json_agg(visit), '[]') FROM (
      SELECT id, find_id AS "findId", user_id AS "userId", visit_date AS "visitDate", note, outcome,
        ${formatTimeSql('visited_at')} AS "visitedAt"
      FROM visits WHERE find_id = finds.id
      ORDER BY visited_at DESC, id
    ) visit) AS visits
  FROM finds`;

/** Returns those of `findIds` that the user can read, by ascending revision. */
export function listFindsById(
  manager: EntityManager,
  { fleetId, userId }: CurrentSession,
  findIds: string[],
): Promise<FindResponse[]> {
  return manager.query(
    `${SELECT_FINDS_SQL} WHERE id = ANY($3) AND ${IS_VISIBLE_SQL} ORDER BY revision`,
    [fleetId, userId, findIds],
  );
}

export async function getFind(
  manager: EntityManager,
  session: CurrentSession,
  findId: string,
): Promise<FindResponse> {
  const [find] = await listFindsById(manager, session, [findId]);
  if (!find) {
    throw new ApiError('not_found', `Find ${findId} was not found.`);
  }
  return find;
}

export async function listFindsInBoundingBox(
  manager: EntityManager,
  { fleetId, userId }: CurrentSession,
  { west, south, east, north }: BoundingBox,
): Promise<FindList> {
  const longitudeOperator = west > east ? 'OR' : 'AND';
  const finds = await manager.query<FindResponse[]>(
    `${SELECT_FINDS_SQL}
     WHERE ${IS_VISIBLE_SQL}
       AND (lng >= $3 ${longitudeOperator} lng <= $4) AND lat BETWEEN $5 AND $6
     ORDER BY revision DESC LIMIT $7`,
    [fleetId, userId, west, east, south, north, FIND_PAGE_SIZE + 1],
  );
  return { finds: finds.slice(0, FIND_PAGE_SIZE), hasMore: finds.length > FIND_PAGE_SIZE };
}
