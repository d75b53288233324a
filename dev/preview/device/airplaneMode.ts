import type {FakeNetworkMonitor} from '../../fakes/fakeSystem';
import {readStoredJson, writeStoredJson} from '../platform/browserStorage';

export interface AirplaneMode {
  isEnabled(): boolean;
  setEnabled(isEnabled: boolean): void;
}

const STORAGE_KEY = 'isAirplaneModeEnabled';

/** While enabled, the network monitor reports no connection and every XMLHttpRequest fails. */
export function installAirplaneMode(networkMonitor: FakeNetworkMonitor): AirplaneMode {
  const activeRequests = new Set<XMLHttpRequest>();
  const isEnabled = () => readStoredJson<boolean>(STORAGE_KEY) ?? false;

  function failRequest(request: XMLHttpRequest) {
    request.dispatchEvent(new ProgressEvent('error'));
    request.abort();
  }

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null) {
      if (isEnabled()) {
        setTimeout(() => failRequest(this));
        return;
      }
      activeRequests.add(this);
      this.addEventListener('loadend', () => activeRequests.delete(this));
      super.send(body);
    }
  };
  networkMonitor.setConnected(!isEnabled());

  return {
    isEnabled,
    setEnabled(value) {
      writeStoredJson(STORAGE_KEY, value);
      if (value) activeRequests.forEach(failRequest);
      networkMonitor.setConnected(!value);
    },
  };
}
