/** Functions for `page.evaluate`. They run in the page, so none can refer to this module's scope. */

/** Lists the texts and controls that cross a side of the screen. */
export const listOverflowingElements = () => {
  const isInHorizontalScroller = (element) =>
    Boolean(element) &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], input, button')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > window.innerWidth + 1;
      return (
        isOutside &&
        !element.closest('[aria-hidden="true"], [role="application"]') &&
        !isInHorizontalScroller(element)
      );
    })
    .map((element) => element.textContent || element.outerHTML);
};

/** Lists the texts that are larger than the view that holds them, or that break inside a short word. */
export const listClippedTexts = () => {
  const tolerance = 3;
  const shortWordPattern = /(?<![\w,₹@/.])[\w,₹]{2,13}(?![\w,@/])/g;

  const isLargerThanParent = (element) => {
    const isLineLimited = getComputedStyle(element).overflowY !== 'visible';
    const height = isLineLimited ? element.offsetHeight : element.scrollHeight;
    const { offsetWidth: maxWidth, offsetHeight: maxHeight } = element.parentElement;
    return height > maxHeight + tolerance || element.offsetWidth > maxWidth + tolerance;
  };

  const hasBrokenWord = (textNode) =>
    [...textNode.data.matchAll(shortWordPattern)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
    });

  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter(
      (element) =>
        isLargerThanParent(element) ||
        [...element.childNodes].some((node) => node instanceof Text && hasBrokenWord(node)),
    )
    .map((element) => element.textContent);
};

/**
 * Applies a phone's text size setting, which react-native-web ignores, to the present and future
 * texts of the page. Their limits do not reach the DOM, so they are read from the React elements.
 */
export const applyFontScale = (fontScale) => {
  const scaledElements = new WeakSet();

  const getTextProps = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    const props = {};
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      for (const [name, value] of Object.entries(fiber.memoizedProps ?? {})) props[name] ??= value;
    }
    return props;
  };

  const measureText = (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  };

  const scaleText = ({ element, fontSize, lineHeight }) => {
    const props = getTextProps(element);
    if (props.allowFontScaling === false) return;
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      const fitRatio = element.clientWidth / element.scrollWidth;
      element.style.fontSize = `${Math.floor(fontSize * scale * fitRatio)}px`;
    }
  };

  const scaleNewTexts = () => {
    const elements = [
      ...document.querySelectorAll('#root :is([dir="auto"], span, input, textarea)'),
    ];
    const newElements = elements.filter((element) => !scaledElements.has(element));
    newElements.forEach((element) => scaledElements.add(element));
    newElements.map(measureText).forEach(scaleText);
  };

  scaleNewTexts();
  new MutationObserver(scaleNewTexts).observe(document.body, { childList: true, subtree: true });
};
