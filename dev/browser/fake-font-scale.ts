import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from "react-native";
import { fakeDevice } from "./fake-device";

const FONT_SCALE_PROPERTY = "--font-scale";

function getScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps): object {
  if (!allowFontScaling) {
    return {};
  }

  const scale = maxFontSizeMultiplier
    ? `min(var(${FONT_SCALE_PROPERTY}), ${maxFontSizeMultiplier})`
    : `var(${FONT_SCALE_PROPERTY})`;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};

  return {
    fontSize: fontSize && `calc(${fontSize}px * ${scale})`,
    lineHeight: lineHeight && `calc(${lineHeight}px * ${scale})`,
  };
}

function addFontScaling(component: object): void {
  if (!("render" in component) || typeof component.render !== "function") {
    throw new Error("component is not a forwardRef with a render function");
  }

  const { render } = component;
  component.render = (props: TextProps, ref: unknown) =>
    render({ ...props, style: [props.style, getScaledStyle(props)] }, ref);
}

function applyFontScale(fontScale: number): void {
  document.documentElement.style.setProperty(
    FONT_SCALE_PROPERTY,
    String(fontScale),
  );
  // react-native-web notifies the listeners of Dimensions on this event only.
  window.visualViewport?.dispatchEvent(new Event("resize"));
}

/** react-native-web has no font scale. This gives Text, TextInput and Dimensions the one of `fakeDevice`. */
export function installFakeFontScale(): void {
  addFontScaling(Text);
  addFontScaling(TextInput);

  // The first read resets the dimensions, so it must come before the first change.
  Dimensions.get("window");
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = fakeDevice.getState().fontScale;
  });

  applyFontScale(fakeDevice.getState().fontScale);
  fakeDevice.subscribe(({ fontScale }, previousState) => {
    if (fontScale !== previousState.fontScale) {
      applyFontScale(fontScale);
    }
  });
}
