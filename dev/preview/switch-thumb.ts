import { BRAND_COLORS } from "@/constants/theme";

/** react-native-web applies `thumbColor` only while a switch is off. */
export function applySwitchThumbColor(): void {
  const style = document.createElement("style");
  style.textContent = `div:has(+ input[role="switch"]) { background-color: ${BRAND_COLORS.onBrand} !important; }`;
  document.head.append(style);
}
