import { lightPalette as palette } from "../../styles/palettes";

// iOS runs scripts in printed HTML, so the policy allows only inline styles and data.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

// iOS can drop backgrounds and split table rows, so rows are blocks and borders carry the meaning.
const STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 500 12px/1.45 "Plus Jakarta Sans", sans-serif; color: ${palette.textPrimary};
  font-variant-ligatures: none; text-rendering: geometricPrecision; word-spacing: 0.08em;
  overflow-wrap: anywhere; }
h1 { font-size: 26px; font-weight: 800; line-height: 1.25; letter-spacing: -0.5px; }
h2 { font-size: 15px; font-weight: 800; padding-bottom: 7px; }
section { margin-top: 22px; }
.unbroken, .row, .thumbnail { break-inside: avoid; page-break-inside: avoid; }
.secondary { color: ${palette.textSecondary}; font-size: 11px; font-weight: 500; }
.flag { color: ${palette.warningForeground}; font-weight: 700; }
.footnote { padding-top: 5px; }

header { display: flex; align-items: flex-end; padding-bottom: 12px;
  border-bottom: 3px solid ${palette.brandFill}; }
.figure { flex: none; padding-left: 26px; text-align: right; }
.figure b { display: block; font-size: 20px; font-weight: 800; line-height: 1.25; }

.row { padding: 6px 0; border-bottom: 1px solid ${palette.divider}; }
.row.head { color: ${palette.brandForeground}; background: ${palette.brandTint}; font-size: 11px;
  font-weight: 700; border-color: ${palette.illustrationSoft}; }
.row.total { font-weight: 700; border-top: 2px solid; border-bottom: 0; }
.cells { display: flex; }
.cells > div { padding: 0 6px; }
.wide { flex: 1; min-width: 0; }
.number { flex: none; width: 42px; white-space: nowrap; }
.date { flex: none; width: 90px; }
.name { flex: none; width: 138px; }
.receipt { flex: none; width: 68px; }
.amount { flex: none; min-width: 94px; text-align: right; white-space: nowrap;
  font-variant-numeric: tabular-nums; }

.details { padding: 0 6px 0 138px; }
.notes { padding-top: 2px; white-space: pre-wrap; }
.thumbnail { display: inline-block; vertical-align: top; height: 84px; max-width: 126px;
  margin: 6px 6px 2px 0; object-fit: contain; border: 1px solid ${palette.divider};
  border-radius: 6px; }
.tile { width: 84px; padding: 16px 5px 0; overflow: hidden; text-align: center; font-size: 10px;
  line-height: 13px; color: ${palette.textSecondary}; border-color: ${palette.fieldOutline}; }
.tile b { display: block; color: ${palette.brandForeground}; }
.unavailable { padding-top: 28px; border-style: dashed; }

article + article { break-before: page; page-break-before: always; }
article header { padding-bottom: 6px; border-width: 2px; }
article h2 { padding: 0; }
.single-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.placeholder { margin-top: 24px; padding: 56px 40px; text-align: center;
  border: 1px dashed ${palette.fieldOutline}; border-radius: 12px; }
`;

function renderFontFace({ weight, base64 }) {
  // `swap` keeps the text visible if the platform prints before it has decoded the font.
  return `@font-face { font-family: "Plus Jakarta Sans"; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64}); }`;
}

/** Returns a self-contained HTML document. The printer adapter sets the page size and margins. */
export function renderDocument(bodyMarkup, fonts) {
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${fonts.map(renderFontFace).join("")}${STYLES}</style></head><body>${bodyMarkup.html}</body></html>`;
}
