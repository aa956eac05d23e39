export const colors = {
  background: "#0A0E14",
  chrome: "#0D1119",
  card: "#161C26",
  inset: "#10151D",
  input: "#131923",
  /** Progress tracks, avatars, skeletons and incoming chat bubbles. */
  raised: "#242C3A",
  backdrop: "rgba(0, 0, 0, 0.6)",

  hairline: "rgba(255, 255, 255, 0.08)",
  controlBorder: "#667085",

  accentFill: "#FF6B00",
  staffGlow: "#EF4444",
  secondaryGlow: "#4A6CF7",
} as const;

/** Colors for text and icons. */
export const textColors = {
  primary: "#F4F6F9",
  secondary: "#9AA4B2",
  onFill: "#0A0D12",
  accent: "#FF8A33",
  /** Totals, links and waiting. */
  emphasis: "#FBBF24",
  success: "#4ADE80",
  info: "#60A5FA",
  danger: "#F87171",
} as const;

export type TextColor = keyof typeof textColors;

/** A text color that also tints a badge, banner or icon tile. */
export type Tone = Exclude<TextColor, "primary" | "onFill">;

export const highlightGradients = {
  accent: ["#2A1808", "#16110C", "#121620"],
  danger: ["#2A0C0C", "#160C0C", "#121620"],
} as const;

export function applyOpacity(hexColor: string, opacity: number): string {
  return `${hexColor}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0")}`;
}

export const TONE_FILL_OPACITY = 0.14;
const TONE_BORDER_OPACITY = 0.36;

export function getToneStyle(tone: Tone): {
  backgroundColor: string;
  borderColor: string;
} {
  return {
    backgroundColor: applyOpacity(textColors[tone], TONE_FILL_OPACITY),
    borderColor: applyOpacity(textColors[tone], TONE_BORDER_OPACITY),
  };
}
