:root {
  color-scheme: light dark;
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A small phone with a home button. */
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
body > [style*="safe-area-inset"] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A phone's scroll indicators take no width, and it draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A covered screen keeps its layout on a phone. Without one, FlashList measures each row as 0 high
   and renders hundreds of them. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

.phone-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 28px;
  background: light-dark(#e8e4f3, #26203a);
}
.phone-frame > * {
  height: min(844px, 100vh - 44px);
}
.phone-frame iframe {
  flex: none;
  width: 390px;
  border: 10px solid #15111f;
  border-radius: 52px;
}
.phone-frame .dev-panel {
  width: 310px;
  max-height: 100%;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
}
.status-bar > button {
  display: block;
  width: 100%;
  height: var(--inset-top);
  border: 0;
  background: none;
}
.status-bar .dev-panel {
  max-height: 80vh;
  margin: 0 8px;
}

.dev-panel,
.alert-banner {
  box-sizing: border-box;
  border-radius: 20px;
  background: Canvas;
  box-shadow: 0 8px 32px rgb(0 0 0 / 20%);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.dev-panel {
  padding: 18px;
  overflow-y: auto;
  accent-color: #7c3aed;
}
.dev-panel section {
  display: grid;
  gap: 8px;
  margin-top: 20px;
}
.dev-panel :is(h1, h2, p) {
  flex: 1;
  margin: 0;
  overflow-wrap: anywhere;
}
.dev-panel h1 {
  font-size: 18px;
}
.dev-panel :is(h2, small) {
  display: block;
  font-size: 12px;
  opacity: 0.7;
}
.dev-panel output {
  font: 700 28px monospace;
  user-select: all;
}
.dev-panel :is(button, select, input) {
  min-width: 0;
  padding: 5px 8px;
  border: 1px solid #9a8cb3;
  border-radius: 8px;
  outline: revert;
  font: inherit;
}
.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

.alert-banner {
  position: fixed;
  inset: var(--inset-top) 8px auto;
  z-index: 10000;
  display: grid;
  grid-template-columns: 1fr auto;
}
.alert-banner button {
  padding: 14px 16px;
  border: 0;
  background: none;
  font: inherit;
  text-align: left;
}
.alert-banner strong {
  display: block;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.date-picker {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  place-items: center;
  row-gap: 4px;
  color: CanvasText;
  font:
    17px system-ui,
    sans-serif;
}
.date-picker :is(input, button) {
  height: 40px;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
}
.date-picker input {
  grid-column: span 5;
  justify-self: start;
  max-width: 100%;
  font-weight: 600;
}
.date-picker small {
  font-size: 12px;
  opacity: 0.7;
}
.date-picker button {
  width: 40px;
  border-radius: 50%;
}
.date-picker .month-step {
  color: var(--accent);
  font-size: 28px;
}
.date-picker [aria-pressed="true"] {
  background: var(--accent);
  color: white;
  font-weight: 700;
}
