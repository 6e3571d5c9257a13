import { useState } from "react";
import { createPortal } from "react-dom";
import AlertBanner from "./AlertBanner";
import DevPanel from "./DevPanel";
import { PANEL_CONTAINER_ID } from "./PhoneFrame";

/** Shows the dev panel beside the phone frame or, with no frame, after a tap on the status bar. */
export default function PreviewOverlay({ controls }) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const panelContainer = window.parent.document.getElementById(PANEL_CONTAINER_ID);
  const panel = <DevPanel controls={controls} />;

  return (
    <>
      <AlertBanner />
      {panelContainer ? (
        createPortal(panel, panelContainer)
      ) : (
        <div className="status-bar">
          <button
            aria-label="Dev panel"
            aria-expanded={isPanelOpen}
            onClick={() => setIsPanelOpen(!isPanelOpen)}
          />
          {isPanelOpen && panel}
        </div>
      )}
    </>
  );
}
