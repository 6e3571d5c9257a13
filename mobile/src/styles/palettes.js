const sharedColors = {
  brandFill: "#7C3AED",
  brandFillDeep: "#5B21B6",
  onBrand: "#FFFFFF",
  onBrandSecondary: "#F3E8FF",
  onBrandSurface: "rgba(31, 22, 51, 0.32)",
  illustrationHighlight: "#EC4899",
  illustrationSoft: "#C4B5FD",
  mediaBackground: "#000000",
};

export const lightPalette = {
  ...sharedColors,
  isDark: false,
  brandForeground: "#5B21B6",
  brandTint: "#F3E8FF",
  background: "#FBFAFF",
  surface: "#FFFFFF",
  textPrimary: "#1F1633",
  textSecondary: "#6B5E82",
  divider: "#EADCFB",
  fieldOutline: "#9A8CB3",
  errorForeground: "#B91C1C",
  errorSurface: "#FEF2F2",
  warningForeground: "#B45309",
  warningSurface: "#FFF7ED",
  successForeground: "#15803D",
  successSurface: "#F0FDF4",
  backdrop: "rgba(31, 22, 51, 0.45)",
  shadow: "rgba(91, 33, 182, 0.08)",
};

export const darkPalette = {
  ...sharedColors,
  isDark: true,
  brandForeground: "#C4B5FD",
  brandTint: "#2A1F4A",
  background: "#0F0D1A",
  surface: "#1A1726",
  textPrimary: "#E8E0F0",
  textSecondary: "#A79CC0",
  divider: "#2D2640",
  fieldOutline: "#6F638A",
  errorForeground: "#F87171",
  errorSurface: "#2D0A0A",
  warningForeground: "#FBBF24",
  warningSurface: "#451A03",
  successForeground: "#4ADE80",
  successSurface: "#052E16",
  backdrop: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.25)",
};

/** @param {"brand" | "error" | "warning" | "success" | "neutral" | "onBrand"} tone */
export function getToneColors(palette, tone) {
  switch (tone) {
    case "brand":
      return { foreground: palette.brandForeground, background: palette.brandTint };
    case "neutral":
      return { foreground: palette.textSecondary, background: palette.brandTint };
    case "onBrand":
      return { foreground: palette.onBrand, background: palette.onBrandSurface };
    default:
      return { foreground: palette[`${tone}Foreground`], background: palette[`${tone}Surface`] };
  }
}
