export const fonts = {
  medium: "PlusJakartaSans_500Medium",
  semiBold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
};

export const typography = {
  // With a lineHeight, `adjustsFontSizeToFit` on iOS can shrink text that fits to 4 points.
  amount: {
    fontFamily: fonts.extraBold,
    fontSize: 36,
    includeFontPadding: false,
    letterSpacing: -0.8,
  },
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  section: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  field: { fontFamily: fonts.medium, fontSize: 17 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

export const radius = { card: 28, sheet: 30, button: 22, field: 20, tile: 16, full: 999 };

export const spacing = { gutter: 18, gap: 12, cardPadding: 16 };

export const sizes = { control: 58, touchTarget: 44, floatingButtonClearance: 90 };

export const ANIMATION_DURATION_MS = 180;
