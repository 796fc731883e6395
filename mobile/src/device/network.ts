import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import type { Connection, Network } from '@/services/system';

// Only the type is trusted: Android calls a link of an unknown kind disconnected, and calls
// a slow one unreachable. Whether a link works is for a request to find out.
function toConnection({ type }: NetworkState): Connection {
  if (type === NetworkStateType.NONE) return 'none';
  if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return 'wifi';
  return 'mobile';
}

export function createNetwork(): Network {
  return {
    connection: async () => toConnection(await getNetworkStateAsync()),

    onChange(listener) {
      let reported: Connection | undefined;
      const subscription = addNetworkStateListener((state) => {
        const connection = toConnection(state);
        // Android repeats itself whenever the signal's strength changes.
        if (connection === reported) return;
        reported = connection;
        listener(connection);
      });
      return () => subscription.remove();
    },
  };
}
