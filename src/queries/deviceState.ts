import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

function applyNetworkState(state: Network.NetworkState): void {
  onlineManager.setOnline(state.isConnected !== false);
}

/** Tells TanStack Query when the device is online and when the app is in the foreground. */
export function observeDeviceState(): void {
  Network.addNetworkStateListener(applyNetworkState);
  void Network.getNetworkStateAsync().then(applyNetworkState);

  AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    // A suspended app receives no network events.
    void Network.getNetworkStateAsync().then(applyNetworkState);
  });
}
