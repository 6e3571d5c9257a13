/** Resolves after a few frames with no DOM change, or at a frame limit. */
export function waitForStableLayout(page) {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 6;
    const MAX_FRAME_COUNT = 120;

    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}
