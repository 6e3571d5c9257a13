import { darkPalette, lightPalette, TONES } from "../../src/styles/palettes";

// The relative luminance and contrast ratio of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channelText) => {
    const channel = parseInt(channelText, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const { onBrand: _translucentTone, ...opaqueTones } = TONES;
const TEXT_COLORS = ["textPrimary", ...Object.values(opaqueTones).map((tone) => tone.foreground)];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => [
    [color, "background"],
    [color, "surface"],
  ]),
  ...Object.values(opaqueTones).map((tone) => [tone.foreground, tone.background]),
  ["onBrand", "brandFill"],
  ["onBrand", "brandFillDeep"],
  ["onBrand", "toastSurface"],
  ["brandSoft", "toastSurface"],
];

describe.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])("%s palette", (_, palette) => {
  test.each(TEXT_PAIRS)("%s text on %s has a contrast of 4.5", (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["fieldOutline", "brandFill"])("a %s control has a contrast of 3", (color) => {
    expect(getContrastRatio(palette[color], palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
