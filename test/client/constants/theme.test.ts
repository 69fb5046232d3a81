import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { BRAND_COLORS, getButtonColors, PALETTES } from "@/constants/theme";

// WCAG 2.2 level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function getLinearChannel(hexColor, startIndex) {
  const channel =
    parseInt(hexColor.slice(startIndex, startIndex + 2), 16) / 255;
  return channel <= 0.04045
    ? channel / 12.92
    : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestContrast(foreground, backgrounds) {
  return Math.min(
    ...backgrounds.map((background) => getContrast(foreground, background)),
  );
}

describe.each(Object.entries(PALETTES))(
  "the %s palette",
  (_scheme, palette) => {
    const surfaces = [palette.background, palette.card, palette.muted];
    const tints = Object.values(palette.tones).map((tone) => tone.surface);

    test.each(["text", "secondaryText", "primary"])(
      "%s is readable on every surface and tint",
      (colorName) => {
        expect(
          getLowestContrast(palette[colorName], [...surfaces, ...tints]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    test.each(Object.entries(palette.tones))(
      "%s text is readable on every surface and its own tint",
      (_name, tone) => {
        expect(
          getLowestContrast(tone.text, [...surfaces, tone.surface]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    test.each([
      "primary",
      "blaze",
      "secondary",
      "danger",
      "dangerTint",
      "floating",
    ] as const)("the label of a %s button is readable", (variant) => {
      const { content, fill } = getButtonColors(palette, variant);

      expect(getContrast(content, fill)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test("a placeholder is readable in an input", () => {
      expect(
        getContrast(palette.placeholder, palette.card),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test("an input border is visible on a screen and on a card", () => {
      expect(
        getLowestContrast(palette.inputBorder, [
          palette.background,
          palette.card,
        ]),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    });
  },
);

test.each(["onBrand", "onBrandSecondary"])(
  "%s is readable on the lightest stop of the gradient",
  (colorName) => {
    expect(
      getContrast(BRAND_COLORS[colorName], BRAND_COLORS.gradientStart),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(Object.entries(STAND_TYPE_STYLES))(
  "the %s glyph is visible on its tile",
  (_type, { color }) => {
    expect(getContrast(BRAND_COLORS.onBrand, color)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  },
);
