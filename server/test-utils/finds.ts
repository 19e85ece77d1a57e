import { randomUUID } from 'node:crypto';
import { createMember, createOwner } from './accounts.js';

export function buildFind(author, fields = {}) {
  return {
    id: randomUUID(),
    fleetId: author.fleetId,
    ingredient: 'Menton lemons',
    category: 'produce',
    lat: 43.58,
    lng: 7.12,
    ...fields,
  };
}

export function buildMediaItem(fields = {}) {
  return { id: randomUUID(), kind: 'photo', width: 1, height: 1, ...fields };
}

export function postFind(server, author, fields = {}) {
  return server.request(author).post('/finds').send(buildFind(author, fields));
}

export async function createFind(server, author, fields = {}) {
  return (await postFind(server, author, fields).expect(201)).body;
}

export function patchFind(server, user, find, fields) {
  return server.request(user).patch(`/finds/${find.id}`).send(fields);
}

export async function getFind(server, user, find) {
  return (await server.request(user).get(`/finds/${find.id}`).expect(200)).body;
}

export function deleteFind(server, user, find) {
  return server.request(user).delete(`/finds/${find.id}`);
}

/** Creates a fleet of two in which `author` has logged `find`. */
export async function createFleetWithFind(server, fields = {}) {
  const author = await createOwner(server);
  const member = await createMember(server, author.fleetId);
  return { author, member, find: await createFind(server, author, fields) };
}

/** Inserts `count` published finds in one statement, all logged at the same instant. */
export async function insertFinds(server, author, count) {
  await server.dependencies.dataSource.query(
    `WITH fleet AS (UPDATE fleets SET revision = revision + $3 WHERE id = $1 RETURNING revision)
     INSERT INTO finds (id, fleet_id, author_id, ingredient, category, lat, lng, status, revision,
                        created_at, updated_at)
     SELECT gen_random_uuid(), $1, $2, 'Capers', 'pantry', 0, 0, 'published', revision - $3 + number,
            '2026-01-01Z', '2026-01-01Z'
     FROM fleet, generate_series(1, $3) number`,
    [author.fleetId, author.id, count],
  );
}

export async function getChanges(server, user, sinceRevision = 0) {
  const path = `/fleets/${user.fleetId}/changes`;
  return (await server.request(user).get(path).query({ sinceRevision }).expect(200)).body;
}

/** Pulls the feed as a phone does until `writes` settles, and returns the cached finds by id. */
export async function pollChangesDuring(writes, getPage) {
  const cachedFinds = new Map();
  let revision = 0;
  let isWriting = true;
  const pullChanges = async () => {
    const page = await getPage(revision);
    page.finds.forEach(find => cachedFinds.set(find.id, find));
    page.deletedFindIds.forEach(id => cachedFinds.delete(id));
    revision = page.revision;
  };
  const pollChanges = async () => {
    while (isWriting) {
      await pullChanges();
    }
  };
  await Promise.all([pollChanges(), writes.finally(() => (isWriting = false))]);
  await pullChanges();
  return cachedFinds;
}

export function postVisit(server, user, find, fields = {}) {
  return server
    .request(user)
    .post(`/finds/${find.id}/visits`)
    .send({ id: randomUUID(), visitedAt: '2026-03-10T09:00:00+01:00', ...fields });
}

export function putExplored(server, user, find, lastOpenedAt = '2026-03-10T08:00:00.000Z') {
  return server.request(user).put(`/finds/${find.id}/explored`).send({ lastOpenedAt });
}
