import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../../shared/platform';

/** An unknown state (null) counts as connected, so that a request is tried. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default netinfo polls a Google host. This call must precede every other netinfo call.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    isConnected: async () => hasConnection(await NetInfo.fetch()),
    subscribe: listener => NetInfo.addEventListener(state => listener(hasConnection(state))),
  };
}
