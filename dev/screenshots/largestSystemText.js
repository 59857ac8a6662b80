// A page script. A browser has no system text size, so this enlarges each text as a phone would, up to the
// `maxFontSizeMultiplier` of its React element.
const SYSTEM_FONT_SCALE = 2;

function findMaxScale(element) {
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  // The elements between a DOM node and its parent DOM node are the text component and its wrappers.
  do {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    fiber = fiber.return;
  } while (fiber && typeof fiber.type !== 'string');
  return SYSTEM_FONT_SCALE;
}

function scaleTexts() {
  for (const element of document.querySelectorAll('#root [dir="auto"], #root input, [aria-modal] [dir="auto"]')) {
    if (element.style.getPropertyPriority('font-size') === 'important') continue;
    const scale = Math.min(SYSTEM_FONT_SCALE, findMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.setProperty('font-size', `${parseFloat(fontSize) * scale}px`, 'important');
    element.style.setProperty('line-height', `${parseFloat(lineHeight) * scale}px`, 'important');
  }
}

new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
