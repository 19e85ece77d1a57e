import type { Connectivity, Geolocation } from '../../../src/adapters/system';
import { getDeviceState, subscribeToDeviceState } from '../deviceState';

export const geolocation: Geolocation = {
  async getCurrentPosition() {
    const { locationPermission, position, accuracyMeters } = getDeviceState();
    if (locationPermission !== 'granted') {
      return { status: 'permission_denied' };
    }
    return position ? { status: 'located', position, accuracyMeters } : { status: 'timeout' };
  },
};

export const connectivity: Connectivity = {
  subscribe(listener) {
    let reportedNetwork = getDeviceState().network;
    listener(reportedNetwork !== 'airplane');
    return subscribeToDeviceState(() => {
      const { network } = getDeviceState();
      if ((network === 'airplane') !== (reportedNetwork === 'airplane')) {
        reportedNetwork = network;
        listener(network !== 'airplane');
      }
    });
  },
};
