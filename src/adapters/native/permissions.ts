import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../system';

function listSystemPermissions(name: PermissionName): Permission[] {
  if (Platform.OS === 'ios') {
    return [name === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
  }
  // Android takes photos in the system's camera app, which needs no permission.
  return name === 'camera'
    ? []
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
}

/** One granted permission suffices, since an Android user may allow an approximate position only. */
function combineStatuses(statuses: SystemStatus[], wasRefused: boolean): PermissionStatus {
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  // The library's DENIED means "can be requested", whether or not the user has been asked.
  const isDenied =
    statuses.includes(RESULTS.BLOCKED) || (wasRefused && statuses.includes(RESULTS.DENIED));
  return isDenied ? 'denied' : 'undetermined';
}

export function createPermissions(): Permissions {
  // Android reports a refusal only as the result of a request.
  const refusedNames = new Set<PermissionName>();

  return {
    async getStatus(name) {
      const permissions = listSystemPermissions(name);
      if (permissions.length === 0) {
        return 'granted';
      }
      const statuses = Object.values(await checkMultiple(permissions));
      return combineStatuses(statuses, refusedNames.has(name));
    },

    async request(name) {
      const permissions = listSystemPermissions(name);
      if (permissions.length === 0) {
        return 'granted';
      }
      const status = combineStatuses(Object.values(await requestMultiple(permissions)), true);
      if (status === 'denied') {
        refusedNames.add(name);
      }
      return status;
    },

    openSystemSettings: () => openSettings('application'),
  };
}
