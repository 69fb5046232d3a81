import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { Icon } from "@/components/Icon";
import type { Animal } from "@shared/rules/harvest-flags";

// The icon fonts have no deer or wild hog. Each face is symmetric about x = 0, and its eyes and nose are holes.
const DEER_FACE =
  "M0 44c12 0 20 6 20 17 0 12-7 19-10 28-1 6-5 9-10 9s-9-3-10-9c-3-9-10-16-10-28 0-11 8-17 20-17ZM-10 62a3 3 0 1 0 .01 0ZM10 62a3 3 0 1 0 .01 0ZM-5 86h10l-5 7Z";
const BUCK_EAR = "M15 55c6-9 16-11 26-9-2 12-12 19-24 18Z";
const DOE_EAR = "M10 50c1-14 11-24 24-26 4 14-3 28-17 33Z";
const ANTLER =
  "M8 48c2-9 12-10 20-15 9-7 11-17 7-27M15 39c-5-5-6-9-5-15M24 35c-3-8-3-15-2-22M33 28c7-1 11-5 13-11";
const HOG_FACE =
  "M0 12l7 10c17 3 28 18 28 36 0 10-8 16-15 21-2 9-9 14-20 14s-18-5-20-14c-7-5-15-11-15-21 0-18 11-33 28-36ZM-15 45a3.5 3.5 0 1 0 .01 0ZM15 45a3.5 3.5 0 1 0 .01 0ZM0 66a14 10.5 0 1 0 .01 0ZM-5 72a3 4.5 0 1 0 .01 0ZM5 72a3 4.5 0 1 0 .01 0Z";
const HOG_EAR = "M16 27c6-11 16-16 28-16 2 14-4 26-15 31Z";
const TUSK = "M22 85c11 1 19-5 21-17";

interface AnimalGlyphProps {
  animal: Animal;
  size: number;
  color: string;
}

export function AnimalGlyph({
  animal: { species, sex },
  size,
  color,
}: AnimalGlyphProps): ReactElement {
  if (species === "other") return <Icon name="paw" size={size} color={color} />;
  if (species === "turkey")
    return <Icon name={{ material: "turkey" }} size={size} color={color} />;

  const { face, ear, maleFeature } =
    species === "hog"
      ? { face: HOG_FACE, ear: HOG_EAR, maleFeature: TUSK }
      : {
          face: DEER_FACE,
          ear: sex === "m" ? BUCK_EAR : DOE_EAR,
          maleFeature: ANTLER,
        };
  // A doe is cropped closer, because nothing fills the space of the antlers.
  const viewBox = ear === DOE_EAR ? "-42 19 84 84" : "-50 2 100 100";

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={face} fill={color} fillRule="evenodd" />
        {[1, -1].map((direction) => (
          <G key={direction} transform={`scale(${direction} 1)`}>
            <Path d={ear} fill={color} />
            {sex === "m" && (
              <Path
                d={maleFeature}
                fill="none"
                stroke={color}
                strokeWidth={5.5}
                strokeLinecap="round"
              />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
