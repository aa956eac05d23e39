/** Runs in the page, so it must not refer to anything outside itself. Returns one line per violation. */
export function findLayoutViolations() {
  const MIN_TOUCH_TARGET = 48;
  const MIN_FONT_SIZE = 12;
  const MIN_CONTRAST_RATIO = 4.5;
  const CONTROL_SELECTOR =
    'button, input, textarea, [tabindex="0"], [role="radio"], [role="checkbox"], [role="switch"], [role="menuitem"]';
  // A word or an amount. An email address or a URL may be longer than any line, so it may break.
  const WORD_PATTERN =
    /(?<![@/]\S*)\$?[\p{L}\d]+([.,:'’][\p{L}\d]+)*(?!\S*[@/])/gu;

  function parseColor(cssColor) {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    return { channels: [red, green, blue], alpha };
  }

  function blendColor({ channels, alpha }, backgroundChannels) {
    return channels.map(
      (channel, index) =>
        channel * alpha + backgroundChannels[index] * (1 - alpha),
    );
  }

  function getBackgroundChannels(element) {
    const parentChannels = element.parentElement
      ? getBackgroundChannels(element.parentElement)
      : [0, 0, 0];
    return blendColor(
      parseColor(getComputedStyle(element).backgroundColor),
      parentChannels,
    );
  }

  function calculateLuminance(channels) {
    const [red, green, blue] = channels
      .map((channel) => channel / 255)
      .map((value) =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
      );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function calculateContrastRatio(element) {
    const background = getBackgroundChannels(element);
    const foreground = blendColor(
      parseColor(getComputedStyle(element).color),
      background,
    );
    const luminances = [foreground, background].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  function getAccessibleName(element) {
    const iconGlyphs = /\p{Private_Use}/gu;
    return (
      element.getAttribute("aria-label") ??
      element.textContent.replace(iconGlyphs, "")
    ).trim();
  }

  function isInHorizontalScroller(element) {
    const parent = element.parentElement;
    return (
      parent !== null &&
      (["auto", "scroll"].includes(getComputedStyle(parent).overflowX) ||
        isInHorizontalScroller(parent))
    );
  }

  function getTextNodes(element) {
    return [...element.childNodes].filter(
      (node) =>
        node.nodeType === Node.TEXT_NODE && node.textContent.trim() !== "",
    );
  }

  function findBrokenWords(textNode) {
    return [...textNode.textContent.matchAll(WORD_PATTERN)]
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const lineTops = [...range.getClientRects()].map(({ top }) => top);
        return new Set(lineTops).size > 1;
      })
      .map(([word]) => word);
  }

  /** A scroller's content and an absolutely positioned element may extend beyond their parent. */
  function isOutsideAncestor(textBounds, element) {
    const parent = element.parentElement;
    const { overflowX, overflowY } = getComputedStyle(parent);
    if (
      ["absolute", "fixed"].includes(getComputedStyle(element).position) ||
      [overflowX, overflowY].includes("auto") ||
      parent === document.body
    ) {
      return false;
    }

    const { left, top, right, bottom } = parent.getBoundingClientRect();
    const overflow = Math.max(
      left - textBounds.left,
      top - textBounds.top,
      textBounds.right - right,
      textBounds.bottom - bottom,
    );
    const isClipping =
      overflowX === "hidden" || parent.matches(CONTROL_SELECTOR);
    return (
      (isClipping && overflow > 1) || isOutsideAncestor(textBounds, parent)
    );
  }

  function checkElement(element) {
    const { left, right, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(CONTROL_SELECTOR);
    const hasText = getTextNodes(element).length > 0;
    const hasRole =
      element.hasAttribute("role") ||
      element.matches("button, input, textarea");
    const isOutsideViewport =
      left < -1 || right > document.documentElement.clientWidth + 1;

    const violations = [
      isControl && !hasRole && "control has no role",
      isControl && getAccessibleName(element) === "" && "control has no name",
      isControl &&
        Math.round(Math.min(width, height)) < MIN_TOUCH_TARGET &&
        `touch target is ${width}×${height}`,
      hasText &&
        parseFloat(getComputedStyle(element).fontSize) < MIN_FONT_SIZE &&
        `font size is under ${MIN_FONT_SIZE}`,
      hasText &&
        calculateContrastRatio(element) < MIN_CONTRAST_RATIO &&
        `contrast is ${calculateContrastRatio(element).toFixed(2)}`,
      (hasText || isControl) &&
        isOutsideViewport &&
        !isInHorizontalScroller(element) &&
        "overflows horizontally",
      hasText &&
        getComputedStyle(element).display !== "inline" &&
        isOutsideAncestor(element.getBoundingClientRect(), element) &&
        "text is clipped",
      ...getTextNodes(element)
        .flatMap(findBrokenWords)
        .map((word) => `line breaks inside "${word}"`),
    ];

    return violations
      .filter(Boolean)
      .map(
        (violation) =>
          `${violation}: "${getAccessibleName(element).slice(0, 60)}"`,
      );
  }

  const root =
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ??
    document.body;

  return [...root.querySelectorAll("*")]
    .filter(
      (element) =>
        element.checkVisibility() && element.getBoundingClientRect().height > 0,
    )
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .flatMap(checkElement);
}
