import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import FailureScreen from "../components/common/FailureScreen";
import { usePalette } from "../context/PaletteContext";
import { useAppStore } from "../context/StoreContext";
import { t } from "../locales/i18n";
import MainTabs from "./MainTabs";
import * as account from "./routes/account";
import * as contractors from "./routes/contractors";
import * as exporting from "./routes/export";
import * as importing from "./routes/import";
import * as records from "./routes/records";
import * as reminders from "./routes/reminders";
import * as spending from "./routes/spending";
import * as units from "./routes/units";

const AREAS = [account, contractors, exporting, importing, records, reminders, spending, units];
const SCREENS = Object.assign({ MainTabs }, ...AREAS.map((area) => area.screens));
const FORM_SCREENS = Object.assign({}, ...AREAS.map((area) => area.formScreens));

// Forms are cards, not native modals: on iOS a native modal would cover toasts and block dialogs.
const FORM_OPTIONS = { animation: "slide_from_bottom", animationDuration: 250 };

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
  const status = useAppStore((state) => state.status);
  const start = useAppStore((state) => state.start);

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
    <NavigationContainer theme={createNavigationTheme(palette)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === "signedIn" ? (
          <>
            {renderScreens(SCREENS)}
            <Stack.Group screenOptions={FORM_OPTIONS}>{renderScreens(FORM_SCREENS)}</Stack.Group>
          </>
        ) : (
          renderScreens(account.signedOutScreens)
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
