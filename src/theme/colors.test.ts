import {
  colors,
  highlightGradients,
  textColors,
  TONE_FILL_OPACITY,
} from "./colors";

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const { background, chrome, card, inset, input, raised } = colors;
const NEUTRAL_SURFACES = [background, chrome, card, inset, input];
const SURFACES = [
  ...NEUTRAL_SURFACES,
  ...Object.values(highlightGradients).flat(),
];

const { primary, onFill, ...toneColors } = textColors;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `tintOpacity` blends that much of `color` into each surface, as a badge's fill does. */
function calculateLowestContrast(color, surfaces, tintOpacity = 0) {
  const foreground = parseChannels(color);

  const contrasts = surfaces.map((surface) => {
    const tintedSurface = parseChannels(surface).map(
      (value, index) => value + tintOpacity * (foreground[index] - value),
    );
    const luminances = [foreground, tintedSurface].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });

  return Math.min(...contrasts);
}

it("calculates WCAG's published ratio for #767676 on white", () => {
  expect(calculateLowestContrast("#767676", ["#FFFFFF"])).toBeCloseTo(4.54);
});

it.each(Object.entries({ primary, ...toneColors }))(
  "keeps %s text readable on every surface",
  (_name, color) => {
    expect(
      calculateLowestContrast(color, [...SURFACES, raised]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

it.each(Object.entries(toneColors))(
  "keeps a %s badge readable on every surface",
  (_name, color) => {
    expect(
      calculateLowestContrast(color, SURFACES, TONE_FILL_OPACITY),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

it("keeps a filled button's label readable", () => {
  expect(
    calculateLowestContrast(onFill, [colors.accentFill]),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it("keeps a control's border visible on every neutral surface", () => {
  expect(
    calculateLowestContrast(colors.controlBorder, NEUTRAL_SURFACES),
  ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});
