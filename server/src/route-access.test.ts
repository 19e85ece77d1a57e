import { describe, expect, it } from 'vitest';
import { createOwner } from '../test-utils/accounts.js';
import { getChanges } from '../test-utils/finds.js';
import { createFleetRequests, getFleet } from '../test-utils/fleet-requests.js';
import { operations, useRouteFixtures } from '../test-utils/route-fixture.js';
import { ROUTE_TABLE } from '../test-utils/route-table.js';
import { routes } from './routes.js';

const { server, callOperation, createFixture, sharedFixture } = useRouteFixtures();
const { updateFleet, removeMember } = createFleetRequests(server);

const publicOperations = operations.filter(({ access }) => access === 'public');
const protectedOperations = operations.filter(({ access }) => access !== 'public');

function listOperationIds(items) {
  return items.map(({ operationId }) => operationId).sort();
}

function getFleetState(member) {
  return Promise.all([getFleet(server, member), getChanges(server, member)]);
}

function expectNoFleetContent(response, { ids }) {
  const successText = response.ok ? (response.text ?? '') : '';
  expect(successText).not.toMatch(new RegExp(`${ids.fleetId}|${ids.findId}`));
}

it('has a table entry for every route in openapi.json', () => {
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(listOperationIds(operations));
});

it('has every registered route in openapi.json', () => {
  expect(listOperationIds(routes)).toEqual(listOperationIds(operations));
});

it('documents exactly the public routes as public', () => {
  const documentedOperations = operations.filter(operation => operation.isDocumentedAsPublic);

  expect(listOperationIds(documentedOperations)).toEqual(listOperationIds(publicOperations));
});

it.each(publicOperations)('$operationId succeeds without a token', async operation => {
  const response = await callOperation(operation, await createFixture(operation));

  expect(response.status).toBeOneOf(operation.successStatuses);
});

describe.each(protectedOperations)('$operationId', operation => {
  // Without this control, a mistyped request in the table would pass as a refusal.
  it("handles the owner's request", async () => {
    const fixture = await createFixture(operation);

    const response = await callOperation(operation, fixture, fixture.owner);

    expect(response.status).toBeOneOf(operation.ownerStatuses ?? operation.successStatuses);
  });

  it('answers 401 without a token', async () => {
    const response = await callOperation(operation, sharedFixture);

    expect(response.status).toBe(401);
  });

  it('gives a member of another fleet no access', async () => {
    const fleetState = await getFleetState(sharedFixture.owner);

    const response = await callOperation(operation, sharedFixture, await createOwner(server));

    expect(response.status).toBe(operation.access.otherFleet);
    expectNoFleetContent(response, sharedFixture);
    expect(await getFleetState(sharedFixture.owner)).toEqual(fleetState);
  });

  it('gives a removed member no access, even to what they wrote', async () => {
    const fixture = await createFixture(operation);
    const { owner: formerOwner, member: newOwner } = fixture;
    await updateFleet(formerOwner, { ownerId: newOwner.id }).expect(200);
    await removeMember(newOwner, formerOwner).expect(204);
    const fleetState = await getFleetState(newOwner);

    const response = await callOperation(operation, fixture, formerOwner);

    expect(response.status).toBe(operation.access.removed);
    expectNoFleetContent(response, fixture);
    if (!operation.isErasingOwnContent) {
      expect(await getFleetState(newOwner)).toEqual(fleetState);
    }
  });
});
