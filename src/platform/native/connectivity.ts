import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '../adapters';

// NetInfo's own reachability check polls a Google host on iOS. The app probes its API instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: ConnectivityAdapter = {
  // `isConnected` is null while the state is unknown, which must not show the offline banner.
  subscribe: (onChange) =>
    NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
};
