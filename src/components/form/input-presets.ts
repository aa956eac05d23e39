import type { TextInputFieldProps } from "../ui";

/** The keyboard and autofill settings for each kind of field. */
export const INPUT_PRESETS = {
  email: {
    inputMode: "email",
    autoComplete: "email",
    autoCapitalize: "none",
    autoCorrect: false,
  },
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  phone: { inputMode: "tel", autoComplete: "tel" },
  money: { inputMode: "decimal", prefix: "$" },
  hours: { inputMode: "decimal" },
  identifier: {
    autoCapitalize: "characters",
    autoComplete: "off",
    autoCorrect: false,
  },
  search: {
    icon: "search",
    isLabelHidden: true,
    returnKeyType: "search",
    autoComplete: "off",
    autoCorrect: false,
  },
} satisfies Record<string, Partial<TextInputFieldProps>>;
