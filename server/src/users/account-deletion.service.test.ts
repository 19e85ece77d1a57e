import { expect, it } from 'vitest';
import { createOwner } from '../../test-utils/accounts.js';
import { createFind, getChanges, postVisit, putExplored } from '../../test-utils/finds.js';
import {
  createFindWithPhoto,
  createFleetRequests,
  createFleetWithMember,
} from '../../test-utils/fleet-requests.js';
import { useIsolatedTestServer } from '../../test-utils/isolated-server.js';
import { requestCode, signInByEmail } from '../../test-utils/sign-in.js';
import { listStoredFiles } from '../../test-utils/uploads.js';

const server = useIsolatedTestServer();
const { deleteAccount, removeMember } = createFleetRequests(server);

async function listTablesContaining(text) {
  const { dataSource } = server.dependencies;
  const tableNames = [];
  for (const { tableName } of dataSource.entityMetadatas) {
    const rows = await dataSource.query(
      `SELECT FROM ${tableName} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    tableNames.push(...rows.map(() => tableName));
  }
  return tableNames;
}

it("leaves the user's id and address in no table", async () => {
  const { owner, member } = await createFleetWithMember(server);
  const find = await createFind(server, owner);
  await createFindWithPhoto(server, member);
  await postVisit(server, member, find).expect(201);
  await putExplored(server, member, find);
  await server.request(member).post('/reports').send({ topic: 'problem', message: 'Slow' });
  await requestCode(server, member.email);
  expect(await listTablesContaining(member.id)).toContain('explored_entries');

  await deleteAccount(member).expect(204);

  expect(await listTablesContaining(member.id)).toEqual([]);
  expect(await listTablesContaining(member.email)).toEqual([]);
});

it("deletes the user's stored files", async () => {
  const { member } = await createFleetWithMember(server);
  const earlierFiles = await listStoredFiles(server);
  await createFindWithPhoto(server, member);

  await deleteAccount(member);

  expect(await listStoredFiles(server)).toEqual(earlierFiles);
});

it('reports the erased finds and visits to a fleet that the user left earlier', async () => {
  const { owner, member } = await createFleetWithMember(server);
  const visitedFind = await createFind(server, owner);
  const authoredFind = await createFind(server, member);
  await postVisit(server, member, visitedFind).expect(201);
  await removeMember(member, member);
  const { revision } = await getChanges(server, owner);

  await deleteAccount(member);

  expect(await getChanges(server, owner, revision)).toMatchObject({
    finds: [{ id: visitedFind.id, visits: [] }],
    deletedFindIds: [authoredFind.id],
  });
});

it('refuses an owner with members and erases nothing', async () => {
  const { owner, member } = await createFleetWithMember(server);
  const find = await createFindWithPhoto(server, owner);
  const files = await listStoredFiles(server);

  const response = await deleteAccount(owner);

  expect(response.body.code).toBe('owner_must_transfer');
  expect((await getChanges(server, member)).finds).toEqual([find]);
  expect(await listStoredFiles(server)).toEqual(files);
});

it("deletes a sole owner's fleet", async () => {
  const owner = await createOwner(server);
  await createFind(server, owner);

  await deleteAccount(owner).expect(204);

  expect(await listTablesContaining(owner.fleetId)).toEqual([]);
});

it('starts a new account when the address signs in again', async () => {
  const owner = await createOwner(server);
  await deleteAccount(owner);

  const { user } = await signInByEmail(server, owner.email);

  expect(user.id).not.toBe(owner.id);
});
