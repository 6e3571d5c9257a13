/**
 * Runs in the page. Sizes the mounted text as a phone does at the system font scale `textScale`,
 * honouring `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function emulateTextScale(textScale) {
  const SHRINK_STEP = 0.97;
  const DEFAULT_MINIMUM_FONT_SCALE = 0.25;

  // react-native-web keeps these props out of the DOM, so they are read from React's tree.
  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
    const props = {};
    let fiber = element[fiberKey].return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      for (const [name, value] of Object.entries(fiber.memoizedProps ?? {})) props[name] ??= value;
    }
    return props;
  }

  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [styleSheet];
  if (textScale === 1) return;

  // Each Text and TextInput has dir="auto".
  const texts = [...document.querySelectorAll("[dir=auto]")].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const props = getTextProps(element);
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
    return { element, fontSize, lineHeight, props, scale: Math.min(textScale, maxScale) };
  });

  function setScale(index, scale) {
    const { element, fontSize, lineHeight } = texts[index];
    element.dataset.textIndex = index;
    styleSheet.insertRule(
      `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`,
      styleSheet.cssRules.length,
    );
  }

  texts.forEach(({ scale }, index) => setScale(index, scale));

  texts.forEach(({ element, props, scale }, index) => {
    if (!props.adjustsFontSizeToFit) return;
    const minScale = scale * (props.minimumFontScale ?? DEFAULT_MINIMUM_FONT_SCALE);
    let fittedScale = scale;
    while (element.scrollWidth > element.clientWidth && fittedScale > minScale) {
      fittedScale *= SHRINK_STEP;
      setScale(index, fittedScale);
    }
  });
}
