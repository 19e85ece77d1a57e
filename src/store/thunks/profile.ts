import { accountApi } from '../api/accountApi';
import type { AppThunk } from '../types';
import { applyUser } from './membership';

export function saveDisplayName(displayName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    const request = accountApi.endpoints.updateUser.initiate({ displayName }, { track: false });
    dispatch(applyUser(await dispatch(request).unwrap()));
    // The member list takes the name from the fleet's details.
    void session?.refresh();
  };
}
