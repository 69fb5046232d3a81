import type { ForwardRefRenderFunction } from "react";
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from "react-native";

const DEFAULT_ROOT_FONT_SIZE = 16;

interface ForwardRefComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function readFontScale(): number {
  const { fontSize } = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

function getScaledStyle(
  { style, allowFontScaling = true, maxFontSizeMultiplier }: TextProps,
  fontScale: number,
): TextStyle | null {
  if (!allowFontScaling) return null;
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

/**
 * Scales text by the browser's font size setting, as a phone does by its own. react-native-web has
 * no font scale, so this wraps its two text components. `adjustsFontSizeToFit` is not emulated.
 */
export function emulateFontScale(): void {
  const fontScale = readFontScale();
  if (fontScale === 1) return;

  const setWindowFontScale = (): void => {
    Dimensions.get("window").fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener("change", setWindowFontScale);
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const style = [props.style, getScaledStyle(props, fontScale)];
      return render({ ...props, style }, ref);
    };
  }
}
