import { createMember, createOwner } from './accounts.js';
import { buildMediaItem, createFind } from './finds.js';
import { createPhoto } from './media-files.js';
import type { TestServer } from './test-server.js';
import { uploadFile } from './uploads.js';

/** Returns the fleet administration requests, bound to `server`. */
export function createFleetRequests(server: TestServer) {
  return {
    createFleet: (user, name = 'North Star') => server.request(user).post('/fleets').send({ name }),
    joinFleet: (user, inviteCode) => server.request(user).post('/fleets/join').send({ inviteCode }),
    updateFleet: (user, changes) =>
      server.request(user).patch(`/fleets/${user.fleetId}`).send(changes),
    deleteFleet: user => server.request(user).delete(`/fleets/${user.fleetId}`),
    replaceInviteCode: user => server.request(user).post(`/fleets/${user.fleetId}/invite-code`),
    removeMember: (user, member) =>
      server.request(user).delete(`/fleets/${user.fleetId}/members/${member.id}`),
    deleteAccount: user => server.request(user).delete('/me'),
    getFleetId: async user => (await server.request(user).get('/me').expect(200)).body.fleetId,
  };
}

export async function getFleet(server: TestServer, member) {
  return (await server.request(member).get(`/fleets/${member.fleetId}`).expect(200)).body;
}

/** Logs a published find with one uploaded photo. */
export async function createFindWithPhoto(server: TestServer, author) {
  const item = buildMediaItem();
  await createFind(server, author, { media: [item] });
  return (await uploadFile(server, author, item, await createPhoto())).body;
}

export async function createFleetWithMember(server: TestServer) {
  const owner = await createOwner(server, 'Olivia');
  const member = await createMember(server, owner.fleetId, 'Marco');
  return { owner, member, inviteCode: (await getFleet(server, owner)).inviteCode };
}
