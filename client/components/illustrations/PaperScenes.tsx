import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { ILLUSTRATION_COLORS } from "@/constants/theme";

const {
  bark,
  blaze,
  grass,
  ink,
  leaf,
  paper,
  paperShade,
  pine,
  steel,
  straw,
  timber,
} = ILLUSTRATION_COLORS;

export function MapScene(): ReactElement {
  return (
    <G>
      <Path
        d="m54 60 31-9 30 9 31-9v66l-31 9-30-9-31 9Z"
        fill={paper}
        stroke={paper}
        strokeWidth={3}
      />
      <Path d="m85 50 30 9v68l-30-9Z" fill={paperShade} />
      <Path d="m68 68 8 15H60ZM132 98l8 15h-16Z" fill={grass} />
      <Path
        d="M64 113c8-20 20-3 31-9s6-11 15-12"
        stroke={bark}
        strokeWidth={3}
        strokeDasharray="1 6.5"
      />
      <Path
        d="M112 88c-8-12-21-22-21-38a21 21 0 0 1 42 0c0 16-13 26-21 38Z"
        fill={blaze}
      />
      <Circle cx={112} cy={50} r={8} fill={paper} />
    </G>
  );
}

export function TasksScene(): ReactElement {
  return (
    <G transform="rotate(-4 100 80)">
      <Rect x={64} y={28} width={72} height={98} rx={8} fill={timber} />
      <Rect x={70} y={37} width={60} height={83} rx={3} fill={paper} />
      <Rect x={85} y={23} width={30} height={18} rx={5} fill={pine} />
      <Circle cx={100} cy={30} r={2.5} fill={paper} />
      <Path d="m78 58 4 4 7-8M78 78l4 4 7-8" stroke={grass} strokeWidth={4} />
      <Path d="M97 58h24M97 78h18M97 99h22" stroke={steel} strokeWidth={4} />
      <Rect
        x={78}
        y={94}
        width={10}
        height={10}
        rx={2}
        stroke={blaze}
        strokeWidth={3}
      />
    </G>
  );
}

export function CalendarScene(): ReactElement {
  return (
    <G>
      <Rect x={57} y={36} width={86} height={88} rx={9} fill={paper} />
      <Path d="M57 58V44a9 9 0 0 1 9-9h68a9 9 0 0 1 9 9v14Z" fill={pine} />
      <Path d="M78 28v15M122 28v15" stroke={timber} strokeWidth={6} />
      {[67, 85, 103].map((y) =>
        [66, 85, 104, 123].map((x) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={11}
            height={11}
            rx={3}
            fill={paperShade}
          />
        )),
      )}
      <Circle cx={109.5} cy={90.5} r={12} fill={blaze} />
      <Path d="m104 91 4 4 7-8" stroke={ink} strokeWidth={3} />
    </G>
  );
}

export function DuesScene(): ReactElement {
  return (
    <G>
      <Rect
        x={66}
        y={38}
        width={62}
        height={38}
        rx={4}
        fill={pine}
        transform="rotate(-16 97 57)"
      />
      <G transform="rotate(7 104 62)">
        <Rect x={73} y={42} width={62} height={38} rx={4} fill={leaf} />
        <Circle cx={104} cy={60} r={9} fill={pine} />
      </G>
      <Rect x={58} y={65} width={84} height={58} rx={9} fill={timber} />
      <Rect
        x={64}
        y={71}
        width={72}
        height={46}
        rx={5}
        stroke={straw}
        strokeWidth={1.5}
        strokeDasharray="3 5"
      />
      <Path d="M145 83v22h-24a11 11 0 0 1 0-22Z" fill={bark} />
      <Circle cx={122} cy={94} r={4.5} fill={blaze} />
      <Circle cx={66} cy={115} r={15} fill={straw} />
      <Path
        d="M71 110c-3-3-10-2-10 1.5 0 5 10 2 10 7 0 3.5-7 4.5-10 1.5M66 105v20"
        stroke={bark}
        strokeWidth={2.2}
      />
    </G>
  );
}

export function DocumentsScene(): ReactElement {
  return (
    <G>
      <Path d="M70 100v27M130 100v27" stroke={bark} strokeWidth={6} />
      <Rect x={58} y={42} width={84} height={64} rx={4} fill={timber} />
      <Path d="m53 42 47-19 47 19Z" fill={bark} stroke={bark} strokeWidth={5} />
      <G transform="rotate(-4 84 75)">
        <Rect x={67} y={53} width={35} height={45} rx={2} fill={paper} />
        <Path d="M74 68h21M74 77h21M74 86h12" stroke={steel} strokeWidth={3} />
        <Circle cx={84.5} cy={57} r={3} fill={blaze} />
      </G>
      <G transform="rotate(6 121 72)">
        <Rect x={108} y={58} width={26} height={28} rx={2} fill={straw} />
        <Path d="M114 71h14M114 78h8" stroke={bark} strokeWidth={2.5} />
        <Circle cx={121} cy={61} r={3} fill={pine} />
      </G>
    </G>
  );
}
