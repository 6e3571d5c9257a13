import { registerRootComponent } from "expo";
import App from "../App";
import PhoneFrame from "./components/PhoneFrame";
import PreviewOverlay from "./components/PreviewOverlay";
import { createControls } from "./createControls";
import "./fakes/announcements";
import { createPreviewDevice } from "./fakes/createPreviewDevice";
import "./preview.css";

const MIN_FRAMED_WINDOW_WIDTH = 760;

async function startApp() {
  const device = await createPreviewDevice();
  const controls = createControls(device);
  window.previewControls = controls;

  registerRootComponent(() => (
    <>
      <App device={device} />
      <PreviewOverlay controls={controls} />
    </>
  ));
}

if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  startApp();
}
