export const PANEL_CONTAINER_ID = "panel-container";

/**
 * Loads this page again in a phone-sized iframe. The app's modals and dimensions follow its
 * window, so a plain element could not contain them.
 */
export default function PhoneFrame() {
  return (
    <main className="phone-frame">
      <iframe title="Mendbook" src="/?framed" />
      <div id={PANEL_CONTAINER_ID} />
    </main>
  );
}
