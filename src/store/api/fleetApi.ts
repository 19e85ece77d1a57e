import type { Fleet, Schemas } from '../../services/apiTypes';
import { baseApi } from './baseApi';

export const fleetApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createFleet: build.mutation<Fleet, Schemas['CreateFleetRequest']>({
      query: data => ({ method: 'POST', url: '/fleets', data }),
    }),
    joinFleet: build.mutation<Fleet, Schemas['JoinFleetRequest']>({
      query: data => ({ method: 'POST', url: '/fleets/join', data }),
    }),
    updateFleet: build.mutation<Fleet, { fleetId: string } & Schemas['UpdateFleetRequest']>({
      query: ({ fleetId, ...data }) => ({ method: 'PATCH', url: `/fleets/${fleetId}`, data }),
    }),
    replaceInviteCode: build.mutation<Fleet, string>({
      query: fleetId => ({ method: 'POST', url: `/fleets/${fleetId}/invite-code` }),
    }),
    removeMember: build.mutation<undefined, { fleetId: string; userId: string }>({
      query: ({ fleetId, userId }) => ({
        method: 'DELETE',
        url: `/fleets/${fleetId}/members/${userId}`,
      }),
    }),
    deleteFleet: build.mutation<undefined, string>({
      query: fleetId => ({ method: 'DELETE', url: `/fleets/${fleetId}` }),
    }),
  }),
});
