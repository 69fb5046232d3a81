import { useColorScheme } from "react-native";

import { PALETTES, type Palette } from "@/constants/theme";

export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
