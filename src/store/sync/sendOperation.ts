import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { Find, Schemas } from '../../services/apiTypes';
import { isFindOperation, type Operation } from './operations';

function toRequest(operation: Operation): AxiosRequestConfig {
  switch (operation.type) {
    case 'createFind': {
      const { findId: id, fleetId, createdAt, content } = operation;
      const media = content.media.map((item, order) => ({ ...item, order }));
      const data: Schemas['CreateFindRequest'] = { ...content, media, id, fleetId, createdAt };
      return { method: 'post', url: '/finds', data };
    }
    case 'updateFind':
      return { method: 'patch', url: `/finds/${operation.findId}`, data: operation.changes };
    case 'deleteFind':
      return { method: 'delete', url: `/finds/${operation.findId}` };
    case 'createVisit': {
      const { visitId: id, visitedAt, changes } = operation;
      const data: Schemas['CreateVisitRequest'] = { ...changes, id, visitedAt };
      return { method: 'post', url: `/finds/${operation.findId}/visits`, data };
    }
    case 'updateVisit':
      return { method: 'patch', url: `/visits/${operation.visitId}`, data: operation.changes };
    case 'deleteVisit':
      return { method: 'delete', url: `/visits/${operation.visitId}` };
    case 'recordExplored':
      return {
        method: 'put',
        url: `/finds/${operation.findId}/explored`,
        data: { lastOpenedAt: operation.lastOpenedAt },
      };
    case 'setTheme':
      return { method: 'patch', url: '/me', data: { theme: operation.theme } };
  }
}

/** Resolves to the find that the server returns, or to null for an operation without one. */
export async function sendOperation(
  http: AxiosInstance,
  operation: Operation,
): Promise<Find | null> {
  const { data } = await http.request<Find>(toRequest(operation));
  return isFindOperation(operation) && operation.type !== 'deleteFind' ? data : null;
}
