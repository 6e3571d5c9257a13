import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import ErrorBoundary from "./src/components/common/ErrorBoundary";
import FeedbackProvider from "./src/components/common/FeedbackProvider";
import PaletteStatusBar from "./src/components/common/PaletteStatusBar";
import { DeviceContext } from "./src/context/DeviceContext";
import { PaletteProvider } from "./src/context/PaletteContext";
import { StoreContext } from "./src/context/StoreContext";
import RootNavigator from "./src/navigation/RootNavigator";
import { getAppStore } from "./src/store/createAppStore";
import { fontAssets } from "./src/styles/fontAssets";

/** `device` holds every native capability; see docs/architecture.md. */
export default function App({ device }) {
  const store = getAppStore(device);
  const isStoreLoaded = useStore(store, (state) => state.status !== "loading");
  const isSignedIn = useStore(store, (state) => state.status === "signedIn");
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady = isStoreLoaded && (areFontsLoaded || fontError !== null);

  // The store is not stopped on unmount, because the background task shares it.
  useEffect(() => {
    store.getState().start();
  }, [store]);

  useEffect(() => {
    if (isReady) device.systemUi.hideSplashScreen();
  }, [device, isReady]);

  return (
    <DeviceContext value={device}>
      <StoreContext value={store}>
        <PaletteProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaletteStatusBar />
                <ErrorBoundary>
                  {/* The key closes a dialog or toast that is open when the session ends. */}
                  <FeedbackProvider key={String(isSignedIn)}>
                    {isReady && <RootNavigator />}
                  </FeedbackProvider>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PaletteProvider>
      </StoreContext>
    </DeviceContext>
  );
}
