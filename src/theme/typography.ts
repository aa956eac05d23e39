import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { Sora_700Bold } from "@expo-google-fonts/sora/700Bold";
import type { TextStyle } from "react-native";

export const fontAssets = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  Sora_700Bold,
};

const REGULAR = "PlusJakartaSans_400Regular";
const SEMIBOLD = "PlusJakartaSans_600SemiBold";
const BOLD = "PlusJakartaSans_700Bold";
const BRAND = "Sora_700Bold";

export const MAX_FONT_SCALE = 2;

/** A header does not scroll, so it leaves the room to the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const textVariants = {
  brandDisplay: { fontFamily: BRAND, fontSize: 32, lineHeight: 40 },
  brandTitle: { fontFamily: BRAND, fontSize: 26, lineHeight: 34 },
  wordmark: { fontFamily: BRAND, fontSize: 20, lineHeight: 26 },
  display: { fontFamily: BOLD, fontSize: 34, lineHeight: 40 },
  largeTitle: { fontFamily: BOLD, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: SEMIBOLD, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** At this size, $50,000.00 still fits one line of a card on a 320-point screen. */
const MAX_SCALED_FONT_SIZE = 40;

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(
    MAX_FONT_SCALE,
    MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize,
  );
}
