import { expect, it } from 'vitest';
import { useAiServer } from '../../test-utils/ai-server.js';
import { createFind, postVisit, putExplored } from '../../test-utils/finds.js';
import { createFleetRequests, createFleetWithMember } from '../../test-utils/fleet-requests.js';

const { server } = await useAiServer();
const { createFleet, joinFleet, removeMember } = createFleetRequests(server);

const HISTORY_PATHS = [
  '/explored-entries',
  '/logbook?entryType=explored',
  '/logbook?entryType=finds',
  '/logbook?entryType=visits',
  '/substitutes',
];

/** Creates a user who logged, opened, visited and annotated `find`, and then left its fleet. */
async function createFormerMember() {
  const { member, inviteCode } = await createFleetWithMember(server);
  const find = await createFind(server, member);
  await putExplored(server, member, find).expect(204);
  await postVisit(server, member, find).expect(201);
  const agent = server.request(member);
  const { body: result } = await agent.post('/substitutes').send({ ingredient: 'Lemons' });
  await agent.patch(`/substitutes/${result.id}`).send({ findId: find.id }).expect(200);
  await removeMember(member, member).expect(204);
  return { user: member, find, inviteCode };
}

it.each(HISTORY_PATHS)('keeps the finds of a former fleet out of %s', async path => {
  const { user, find } = await createFormerMember();
  await createFleet(user).expect(201);

  const response = await server.request(user).get(path).expect(200);

  expect(response.text).not.toContain(find.id);
});

it.each(HISTORY_PATHS)('restores %s when the user rejoins', async path => {
  const { user, find, inviteCode } = await createFormerMember();
  await joinFleet(user, inviteCode).expect(200);

  const response = await server.request(user).get(path);

  expect(response.text).toContain(find.id);
});
