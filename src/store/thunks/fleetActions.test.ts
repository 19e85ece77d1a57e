import { removeMembership } from '../../../dev/fake-api/database';
import { createScenario } from '../../../test-utils/scenario';
import { startStore } from '../../../test-utils/startStore';
import { selectChefNames, selectDeparture, selectFleet } from '../slices/fleet';
import { selectUser } from '../slices/session';
import {
  acknowledgeNewFleet,
  createFleet,
  joinFleet,
  leaveFleet,
  removeMember,
  selectIsFleetNew,
} from './fleetActions';
import { refreshAccount } from './session';

const LEAVE_ROUTE = 'DELETE /fleets/*/members/*';

async function startAs(role: 'owner' | 'member' | 'none') {
  const scenario = await createScenario({ role });
  return { ...scenario, store: await startStore(scenario) };
}

describe('leaveFleet', () => {
  it('counts as voluntary when a sync learns of it before the response', async () => {
    const { store, network, database, user, fleet } = await startAs('member');
    const releaseRequest = network.holdRequests(LEAVE_ROUTE);
    const leaving = store.dispatch(leaveFleet(fleet.id));

    removeMembership(database, user);
    await store.dispatch(refreshAccount());

    expect(selectDeparture(store.getState())).toMatchObject({ wasVoluntary: true });
    releaseRequest();
    await leaving;
  });

  it('counts as voluntary when the response is lost', async () => {
    const { store, network, fleet, waitUntilIdle } = await startAs('member');
    network.dropResponses(LEAVE_ROUTE);

    await expect(store.dispatch(leaveFleet(fleet.id))).rejects.toMatchObject({
      code: 'unreachable',
    });
    await waitUntilIdle();

    expect(selectDeparture(store.getState())).toMatchObject({ wasVoluntary: true });
  });

  it('counts as voluntary when the fleet is pulled during the request', async () => {
    const { store, network, fleet } = await startAs('member');
    const releaseRequest = network.holdRequests(LEAVE_ROUTE);
    const leaving = store.dispatch(leaveFleet(fleet.id));

    await store.dispatch(refreshAccount());
    releaseRequest();
    await leaving;

    expect(selectDeparture(store.getState())).toMatchObject({ wasVoluntary: true });
  });

  it('does not hide a later removal when the request never arrived', async () => {
    const { store, network, database, user, fleet, waitUntilIdle } = await startAs('member');
    network.dropRequests(LEAVE_ROUTE);
    await expect(store.dispatch(leaveFleet(fleet.id))).rejects.toMatchObject({
      code: 'unreachable',
    });
    await waitUntilIdle();

    removeMembership(database, user);
    await store.dispatch(refreshAccount());

    expect(selectDeparture(store.getState())).toMatchObject({ wasVoluntary: false });
  });

  it('does not hide a later removal after the server has refused it', async () => {
    const { store, network, database, user, fleet } = await startAs('member');
    network.respondWithError(LEAVE_ROUTE, 409, 'owner_must_transfer');
    await expect(store.dispatch(leaveFleet(fleet.id))).rejects.toMatchObject({ status: 409 });

    removeMembership(database, user);
    await store.dispatch(refreshAccount());

    expect(selectDeparture(store.getState())).toMatchObject({ wasVoluntary: false });
  });
});

describe('createFleet', () => {
  it('marks the fleet as new in every state that has it, until it is acknowledged', async () => {
    const { store } = await startAs('none');
    const observedValues = new Set<boolean>();
    const unsubscribe = store.subscribe(() => {
      if (selectUser(store.getState())?.fleetId) {
        observedValues.add(selectIsFleetNew(store.getState()));
      }
    });

    await store.dispatch(createFleet('Southern Cross'));
    unsubscribe();
    store.dispatch(acknowledgeNewFleet());

    expect([...observedValues]).toEqual([true]);
    expect(selectIsFleetNew(store.getState())).toBe(false);
  });
});

describe('joinFleet', () => {
  it('enters the fleet when the response is lost', async () => {
    const { store, network, fleet, waitUntilIdle } = await startAs('none');
    network.dropResponses('POST /fleets/join');

    await expect(store.dispatch(joinFleet(fleet.inviteCode))).rejects.toMatchObject({
      code: 'unreachable',
    });
    await waitUntilIdle();

    expect(selectFleet(store.getState())?.id).toBe(fleet.id);
  });
});

describe('removeMember', () => {
  it("drops the old code and keeps the member's name, even if the next pull fails", async () => {
    const scenario = await createScenario();
    const member = scenario.addMember({ displayName: 'Second Chef' });
    const store = await startStore(scenario);
    scenario.network.dropRequests('GET /me');

    await store.dispatch(removeMember(scenario.fleet.id, member.id));

    expect(selectFleet(store.getState())).toMatchObject({
      inviteCode: null,
      members: [{ userId: scenario.user.id }],
    });
    expect(selectChefNames(store.getState())[member.id]).toBe('Second Chef');
  });
});
