import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../system';

// The app's own requests show whether the API is reachable, so NetInfo need not poll Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // `isConnected` is null while the state is unknown.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
