import { getAppStore } from "../src/store/createAppStore";
import { selectUnsentCount } from "../src/store/selectors";
import { setClock } from "./fakes/clock";
import { setFontScale } from "./fakes/fontScale";
import { openAlert, setLaunchAlert } from "./fakes/notifier";
import { setPermission } from "./fakes/permissions";
import { systemStore } from "./fakes/systemStore";
import { loadSampleData } from "./sampleData/loadSampleData";
import { serverUrl } from "./serviceUrls";

/** Returns the latest `{email, code}` for `email` (for any address when omitted), or null. */
async function fetchSignInCode(email) {
  const query = new URLSearchParams(email ? { email } : {});
  const response = await fetch(`${serverUrl}/dev/sign-in-code?${query}`);
  return response.ok ? response.json() : null;
}

function getSyncSummary(state) {
  const { lastSyncedAt, isSyncing } = state.syncStatus;
  return { hasSynced: Boolean(lastSyncedAt), isSyncing, unsentCount: selectUnsentCount(state) };
}

/** Returns the controls that the dev panel and Playwright share. */
export function createControls(device) {
  const appStore = getAppStore(device);
  return {
    device,
    appStore,
    systemStore,
    setOnline: (isOnline) => systemStore.setState({ isOnline }),
    setPermission,
    setClock,
    setFontScale,
    openAlert,
    setLaunchAlert,
    fetchSignInCode,
    getSyncSummary: () => getSyncSummary(appStore.getState()),
    loadSampleData: () => loadSampleData(appStore.getState()),
  };
}
