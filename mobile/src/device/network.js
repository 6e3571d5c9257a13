import { isEqual } from "es-toolkit";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// `isInternetReachable` is not used: Android derives it from a probe of a third-party host, which
// says nothing about the Mendbook server.
export const network = {
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected;
  },

  onChange(callback) {
    let previousState;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal strength or bandwidth changes.
      if (isEqual(state, previousState)) return;
      previousState = state;
      callback(state.isConnected);
    });
    return () => subscription.remove();
  },
};
