import { createContext, use } from "react";

import { PALETTES, type Palette } from "@/constants/theme";

/** `App` provides it, so that each text and icon needs no color scheme subscription of its own. */
export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
