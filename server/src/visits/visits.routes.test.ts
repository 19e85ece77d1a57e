import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildMediaItem,
  createFleetWithFind,
  deleteFind,
  getFind,
  postVisit,
} from '../../test-utils/finds.js';
import { useTestServer } from '../../test-utils/test-server.js';

const server = useTestServer();

async function createFleetWithVisit(fields) {
  const fleet = await createFleetWithFind(server);
  const { body: find } = await postVisit(server, fleet.member, fleet.find, fields).expect(201);
  return { ...fleet, find, visit: find.visits[0], visitPath: `/visits/${find.visits[0].id}` };
}

describe('POST /finds/{findId}/visits', () => {
  it('shows the visit and its local date to the fleet', async () => {
    const request = { id: randomUUID(), visitedAt: '2026-03-10T15:00:00-10:00', note: 'Ripe' };
    const { author, member, find } = await createFleetWithVisit(request);

    const { visits } = await getFind(server, author, find);

    expect(visits).toEqual([
      {
        ...request,
        findId: find.id,
        userId: member.id,
        visitedAt: '2026-03-11T01:00:00.000Z',
        visitDate: '2026-03-10',
        outcome: 'found',
      },
    ]);
  });

  it('counts 07:00 and 15:00 in Tahiti as one day', async () => {
    const { member, find } = await createFleetWithVisit({ visitedAt: '2026-03-10T07:00:00-10:00' });

    const response = await postVisit(server, member, find, {
      visitedAt: '2026-03-10T15:00:00-10:00',
    });

    expect(response.status).toBe(409);
    expect(response.body).toEqual({
      code: 'already_confirmed_today',
      message: 'Already confirmed today',
    });
  });

  it('counts 14:00 and 07:00 the next morning in Fiji as two days, newest first', async () => {
    const { member, find } = await createFleetWithVisit({ visitedAt: '2026-03-10T14:00:00+12:00' });

    const { body } = await postVisit(server, member, find, {
      visitedAt: '2026-03-11T07:00:00+12:00',
    });

    expect(body.visits.map(visit => visit.visitDate)).toEqual(['2026-03-11', '2026-03-10']);
  });

  it('stores one visit when two phones confirm at once', async () => {
    const { member, find } = await createFleetWithFind(server);

    const responses = await Promise.all([1, 2].map(() => postVisit(server, member, find)));

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  it('lets two chefs confirm on the same day', async () => {
    const { author, find } = await createFleetWithVisit();

    expect((await postVisit(server, author, find)).body.visits).toHaveLength(2);
  });

  it('returns the unchanged find when the id is repeated', async () => {
    const { member, find, visit } = await createFleetWithVisit();

    expect((await postVisit(server, member, find, { id: visit.id })).body).toEqual(find);
  });

  it('refuses the id of another chef’s visit', async () => {
    const { author, find, visit } = await createFleetWithVisit();

    expect((await postVisit(server, author, find, { id: visit.id })).body.code).toBe('id_conflict');
  });

  it('clamps a time and date in the future', async () => {
    const { visit } = await createFleetWithVisit({ visitedAt: '2999-01-01T00:00:00Z' });

    expect(Date.parse(visit.visitedAt)).toBeLessThanOrEqual(Date.now());
    expect(Date.parse(visit.visitDate)).toBeLessThanOrEqual(Date.now());
  });

  it.each([
    { visitedAt: '2026-03-10T07:00:00' },
    { visitedAt: '2026-02-30T07:00:00Z' },
    { note: 'x'.repeat(301) },
    { outcome: 'closed' },
  ])('rejects invalid input (case %#)', async fields => {
    const { member, find } = await createFleetWithFind(server);

    const response = await postVisit(server, member, find, fields);

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(fields));
  });

  it('is 410 for a deleted find', async () => {
    const { author, member, find } = await createFleetWithFind(server);
    await deleteFind(server, author, find);

    expect((await postVisit(server, member, find)).status).toBe(410);
  });

  it('is 404 for another chef’s pending find', async () => {
    const { member, find } = await createFleetWithFind(server, { media: [buildMediaItem()] });

    expect((await postVisit(server, member, find)).status).toBe(404);
  });
});

describe('PATCH /visits/{visitId}', () => {
  it.each([{ note: 'Sold out by ten' }, { note: null }, { outcome: 'found' }])(
    'applies %o and keeps the rest',
    async changes => {
      const fields = { note: 'Stall closed', outcome: 'not_found' };
      const { member, visit, visitPath } = await createFleetWithVisit(fields);

      const { body } = await server.request(member).patch(visitPath).send(changes);

      expect(body.visits).toEqual([{ ...visit, ...changes }]);
    },
  );

  it('rejects a note over 300 characters', async () => {
    const { member, visitPath } = await createFleetWithVisit();

    const response = await server
      .request(member)
      .patch(visitPath)
      .send({ note: 'x'.repeat(301) });

    expect(response.status).toBe(400);
  });
});

describe('DELETE /visits/{visitId}', () => {
  it('removes the visit at a new revision', async () => {
    const { member, find, visitPath } = await createFleetWithVisit();

    const { body } = await server.request(member).delete(visitPath);

    expect(body).toMatchObject({ visits: [], revision: find.revision + 1 });
  });

  it('frees the day for a new visit', async () => {
    const { member, find, visitPath } = await createFleetWithVisit();
    await server.request(member).delete(visitPath);

    expect((await postVisit(server, member, find)).status).toBe(201);
  });
});

it.each(['patch', 'delete'])('refuses to %s another chef’s visit', async method => {
  const { author, visitPath } = await createFleetWithVisit();

  expect((await server.request(author)[method](visitPath).send({})).status).toBe(403);
});
