import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { Pine } from "@/components/illustrations/Pine";
import { ILLUSTRATION_COLORS } from "@/constants/theme";

const { bark, blaze, ink, paper, paperShade, pine, steel, straw, timber } =
  ILLUSTRATION_COLORS;

export function WoodsScene(): ReactElement {
  return (
    <G>
      <Circle cx={150} cy={40} r={11} fill={blaze} />
      <Pine x={58} y={121} scale={1.15} />
      <Path
        d="M92 70 82 126M118 70l10 56M89 86l35 20M121 86l-35 20"
        stroke={bark}
        strokeWidth={4}
      />
      <Path
        d="M100 72v58M110 72v58M100 82h10M100 92h10M100 102h10M100 112h10M100 122h10"
        stroke={timber}
        strokeWidth={2.5}
      />
      <Rect x={86} y={40} width={38} height={32} rx={2} fill={timber} />
      <Rect x={92} y={48} width={26} height={9} rx={2} fill={ink} />
      <Path
        d="M81 41l24-14 24 14ZM83 72h44"
        fill={bark}
        stroke={bark}
        strokeWidth={4}
      />
      <Path
        d="M52 38q4-4 8 0 4-4 8 0M66 26q3-3 6 0 3-3 6 0"
        stroke={steel}
        strokeWidth={2}
      />
    </G>
  );
}

export function ChatScene(): ReactElement {
  return (
    <G>
      <Path
        d="M56 22h40a10 10 0 0 1 10 10v12a10 10 0 0 1-10 10H70l-11 10V54h-3a10 10 0 0 1-10-10V32a10 10 0 0 1 10-10Z"
        fill={paper}
      />
      <Path d="M59 33h34M59 43h20" stroke={steel} strokeWidth={4} />
      <Path
        d="M122 42h26a9 9 0 0 1 9 9v8a9 9 0 0 1-9 9h-1v9l-10-9h-15a9 9 0 0 1-9-9v-8a9 9 0 0 1 9-9Z"
        fill={pine}
      />
      {[125, 135, 145].map((x) => (
        <Circle key={x} cx={x} cy={55} r={3} fill={paper} />
      ))}
      <Path
        d="M99 66c3 14 20 20 20 35a19 18 0 0 1-38 0c0-7 3-12 7-16 1 4 2 6 4 7-1-10 1-19 7-26Z"
        fill={blaze}
      />
      <Path
        d="M101 93c2 7 9 10 9 17a10 9 0 0 1-20 0c0-7 8-9 11-17Z"
        fill={straw}
      />
      <Path d="m78 117 44 12" stroke={bark} strokeWidth={8} />
      <Path d="m122 117-44 12" stroke={timber} strokeWidth={8} />
    </G>
  );
}

export function HarvestScene(): ReactElement {
  return (
    <G>
      <Path d="M86 92h28c1 20 12 30 14 52H72c2-22 13-32 14-52Z" fill={bark} />
      <Path d="M89 108h22c0 12-5 20-11 25-6-5-11-13-11-25Z" fill={paperShade} />
      {[1, -1].map((direction) => (
        <G key={direction} transform={`translate(100 0) scale(${direction} 1)`}>
          <Path
            d="M8 66c2-10 12-11 20-16 10-7 12-18 7-28M14 57c-4-5-5-9-4-15M23 53c-3-8-3-15-1-23M33 45c7-1 11-5 13-11"
            stroke={timber}
            strokeWidth={4}
          />
          <Path d="M14 72c6-9 16-11 26-9-2 12-12 19-24 18Z" fill={bark} />
          <Path d="M20 75c3-5 8-7 14-7-3 5-8 8-14 7Z" fill={straw} />
        </G>
      ))}
      <Path
        d="M100 62c12 0 20 6 20 17 0 12-7 19-10 29-1 6-5 9-10 9s-9-3-10-9c-3-10-10-17-10-29 0-11 8-17 20-17Z"
        fill={timber}
      />
      <Circle cx={100} cy={108} r={9.5} fill={paper} />
      <Path d="M96 105h8l-4 5Z" fill={ink} stroke={ink} strokeWidth={4} />
      <Circle cx={90} cy={84} r={2.8} fill={ink} />
      <Circle cx={110} cy={84} r={2.8} fill={ink} />
    </G>
  );
}

export function NoSignalScene(): ReactElement {
  return (
    <G>
      <Path
        d="M100 54 80 126M100 54l20 72M94 78h12l-18 20h24l-30 21"
        stroke={steel}
        strokeWidth={4}
      />
      <Path
        d="M86 36a19 19 0 0 0 0 26M76 27a32 32 0 0 0 0 44M114 36a19 19 0 0 1 0 26M124 27a32 32 0 0 1 8 28"
        stroke={steel}
        strokeWidth={4}
        opacity={0.6}
      />
      <Circle cx={100} cy={49} r={7} fill={steel} />
      <Circle cx={130} cy={78} r={15} fill={blaze} />
      <Path d="m124.5 72.5 11 11m0-11-11 11" stroke={ink} strokeWidth={3.5} />
    </G>
  );
}
