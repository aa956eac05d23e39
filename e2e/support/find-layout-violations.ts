/** Runs in the page, so it must not refer to anything outside itself. Returns one line per violation. */
export function findLayoutViolations() {
  const MIN_TOUCH_TARGET = 48;
  const MIN_FONT_SIZE = 12;
  const MIN_CONTRAST_RATIO = 4.5;
  const CONTROL_SELECTOR =
    'button, input, textarea, [tabindex="0"], [role="radio"], [role="checkbox"], [role="switch"], [role="menuitem"]';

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

  function checkElement(element) {
    const { left, right, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(CONTROL_SELECTOR);
    const hasText = [...element.childNodes].some(
      (node) =>
        node.nodeType === Node.TEXT_NODE && node.textContent.trim() !== "",
    );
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
