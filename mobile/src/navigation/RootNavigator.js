import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import FailureScreen from "../components/common/FailureScreen";
import { useFeedback } from "../context/FeedbackContext";
import { usePalette } from "../context/PaletteContext";
import { useAppStore } from "../context/StoreContext";
import { t } from "../locales/i18n";
import { FORM_SCREENS, SCREENS, SIGNED_OUT_SCREENS } from "./routes";

// Forms are cards, not native modals: on iOS a native modal would cover toasts and block dialogs.
const FORM_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 250,
  // iOS 26 takes a rightward drag anywhere for a swipe back, even one that pans a zoomed photo.
  fullScreenGestureEnabled: false,
};
const REDUCED_MOTION_OPTIONS = { animation: "fade" };

const Stack = createNativeStackNavigator();

function renderScreens(screens) {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

function createNavigationTheme(palette) {
  const theme = palette.isDark ? DarkTheme : DefaultTheme;
  return { ...theme, colors: { ...theme.colors, background: palette.background } };
}

export default function RootNavigator() {
  const palette = usePalette();
  const { cancelConfirmation } = useFeedback();
  const status = useAppStore((state) => state.status);
  const start = useAppStore((state) => state.start);
  const motionOptions = useReducedMotion() && REDUCED_MOTION_OPTIONS;

  if (status === "loadFailed") {
    return (
      <FailureScreen
        title={t("failure.loadTitle")}
        message={t("failure.loadMessage")}
        actionLabel={t("common.retry")}
        onAction={() => start()}
      />
    );
  }

  return (
    <NavigationContainer
      theme={createNavigationTheme(palette)}
      documentTitle={{ enabled: false }}
      // An alert or a finished save can navigate while a dialog is open, and its answer would then
      // act on another screen.
      onStateChange={cancelConfirmation}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, ...motionOptions }}>
        {status === "signedIn" ? (
          <>
            {renderScreens(SCREENS)}
            <Stack.Group screenOptions={{ ...FORM_OPTIONS, ...motionOptions }}>
              {renderScreens(FORM_SCREENS)}
            </Stack.Group>
          </>
        ) : (
          renderScreens(SIGNED_OUT_SCREENS)
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
