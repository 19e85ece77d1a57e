import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createUser } from '../../test-utils/accounts.js';
import { getFind, postVisit } from '../../test-utils/finds.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { createPublishedMedia, createUpload } from '../../test-utils/uploads.js';

const server = useTestServer();
const time = '2026-03-11T08:00:00Z';

let author;
let find;
let ids;

beforeAll(async () => {
  const fleet = await createPublishedMedia(server);
  author = fleet.author;
  find = (await postVisit(server, author, fleet.find)).body;
  const uploadUrl = await createUpload(server, author, fleet.item, 1);
  ids = {
    fleetId: find.fleetId,
    findId: find.id,
    mediaId: fleet.item.id,
    visitId: find.visits[0].id,
    uploadId: uploadUrl.split('/').at(-1),
  };
});

// route-access.test.ts covers missing tokens, other fleets and removed members, and
// route-input.test.ts covers malformed ids.
describe.each([
  ['get', '/fleets/{fleetId}/changes'],
  ['get', '/fleets/{fleetId}/finds?west=0&south=0&east=90&north=90'],
  ['get', '/finds/{findId}'],
  ['patch', '/finds/{findId}', { ingredient: 'Limes' }],
  ['delete', '/finds/{findId}'],
  ['put', '/finds/{findId}/explored', { lastOpenedAt: time }],
  ['post', '/finds/{findId}/visits', { id: randomUUID(), visitedAt: time }],
  ['patch', '/visits/{visitId}', { note: 'Closed' }],
  ['delete', '/visits/{visitId}'],
  ['post', '/media/{mediaId}/upload', { byteSize: 1 }],
  ['post', '/media/{mediaId}/complete'],
  ['get', '/media/{mediaId}/thumbnail'],
  ['head', '/uploads/{uploadId}'],
  ['patch', '/uploads/{uploadId}'],
])('%s %s', (method, pathTemplate, body) => {
  const sendRequest = (user, getId = name => ids[name]) => {
    const path = pathTemplate.replace(/\{(\w+)\}/, (_match, name) => getId(name));
    return server.request(user)[method](path).send(body);
  };

  it('is 404 for a user without a fleet and changes nothing', async () => {
    const response = await sendRequest(await createUser(server));

    expect(response.status).toBe(404);
    expect(await getFind(server, author, find)).toEqual(find);
  });

  it('is 404 for an unknown id', async () => {
    expect((await sendRequest(author, () => randomUUID())).status).toBe(404);
  });
});
