import { readFileSync } from "node:fs";

const FONT_DIRECTORY = new URL("../../../../data/fonts/", import.meta.url);

function readFont(fileName: string): Buffer {
  return readFileSync(new URL(fileName, FONT_DIRECTORY));
}

export const FONTS = {
  regular: readFont("PlusJakartaSans_400Regular.ttf"),
  bold: readFont("PlusJakartaSans_700Bold.ttf"),
  fallback: readFont("NotoSans_400Regular.ttf"),
  chineseJapanese: readFont("NotoSansSC_400Regular.ttf"),
  korean: readFont("NotoSansKR_400Regular.ttf"),
  emoji: readFont("NotoEmoji_400Regular.ttf"),
};

export type FontName = keyof typeof FONTS;

export const COLORS = {
  text: "#0A0D12",
  textSecondary: "#566070",
  accent: "#FF6B00",
  accentText: "#B84D00",
  hairline: "#D9DDE3",
  noticeFill: "#FFF6E0",
  noticeBorder: "#F2CE73",
};

// Lengths are in points, on a US Letter page.
export const PAGE = { width: 612, height: 792, margin: 40 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const SECTION_GAP = 12;
export const COLUMN_GAP = 20;
export const CORNER_RADIUS = 6;
export const LINE_HEIGHT_RATIO = 1.32;

export interface TextStyle {
  font: "regular" | "bold";
  fontSize: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { font: "bold", fontSize: 18, color: COLORS.text },
  total: { font: "bold", fontSize: 13, color: COLORS.text },
  heading: { font: "bold", fontSize: 8, color: COLORS.accentText },
  body: { font: "regular", fontSize: 9, color: COLORS.text },
  label: { font: "regular", fontSize: 9, color: COLORS.textSecondary },
  warning: { font: "regular", fontSize: 8, color: COLORS.accentText },
  caption: { font: "regular", fontSize: 8, color: COLORS.textSecondary },
} satisfies Record<string, TextStyle>;
