// i18next chooses plural forms with Intl.PluralRules, which Hermes does not provide.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import { registerRootComponent } from "expo";

import App from "./App";
import { createDevice } from "./src/device/createDevice";
import { getAppStore } from "./src/store/createAppStore";

const device = createDevice();

device.backgroundTask.define(() => getAppStore(device).getState().runBackgroundSync());

registerRootComponent(function Root() {
  return <App device={device} />;
});
