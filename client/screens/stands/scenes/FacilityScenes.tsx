import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { ILLUSTRATION_COLORS } from "@/constants/theme";
import type { StandAttributes } from "@shared/records/stand-attributes";

const {
  bark,
  blaze,
  grass,
  ink,
  paper,
  paperShade,
  pine,
  steel,
  straw,
  timber,
} = ILLUSTRATION_COLORS;

/** Faces left; `x` is the middle of the body. */
function Buck({ x }: { x: number }): ReactElement {
  return (
    <G transform={`translate(${x} 0)`}>
      <Path
        d="M-8-20-6 0M9-20l1 10-2 10M-19-47q-6-5-4-12M-17-47q7-4 7-12M-23-53l-5-2M-13-51l6-1"
        stroke={bark}
        strokeWidth={2.2}
      />
      <Path d="m17-29 3-5" stroke={paper} strokeWidth={4} />
      <Path d="M-9-25h19" stroke={timber} strokeWidth={15} />
      <Path d="m-11-27-7-15" stroke={timber} strokeWidth={8} />
      <Path d="m-19-43-8 4" stroke={timber} strokeWidth={6} />
      <Path
        d="M-12-20V0M14-22l3 11V0M-16-44l5-2"
        stroke={timber}
        strokeWidth={3}
      />
      <Circle cx={-21} cy={-43} r={1} fill={ink} />
    </G>
  );
}

export function FeederScene(): ReactElement {
  return (
    <G>
      <Path d="M-18-72-40 0M18-72 40 0" stroke="currentColor" strokeWidth={4} />
      <Path d="M-16-58h32L5-46v8H-5v-8Z" fill={steel} />
      <Rect x={-20} y={-104} width={40} height={48} rx={4} fill={pine} />
      <Path d="M-21-104h42M-20-88h40M-20-72h40" stroke={ink} strokeWidth={3} />
      <Path
        d="M-10-31h.1M9-30h.1M-19-21h.1M1-23h.1M18-19h.1M-8-13h.1M10-9h.1M-24 0h.1M-13 3h.1M-2-1h.1M7 4h.1M18 1h.1M28 3h.1M48 2h.1"
        stroke={straw}
        strokeWidth={4.5}
      />
      <Buck x={84} />
    </G>
  );
}

export function CameraScene({ cameraKind }: StandAttributes): ReactElement {
  return (
    <G>
      <Path d="M-36-52 92-78V2Z" fill={straw} opacity={0.35} />
      <Path d="M-72 0q6-8 6-26v-100h32v100q0 18 6 26Z" fill={bark} />
      <Circle cx={-78} cy={-128} r={26} fill={pine} />
      <Circle cx={-32} cy={-134} r={30} fill={grass} />
      <Path d="M-66-50h32" stroke={ink} strokeWidth={4} />
      {cameraKind === "cellular" && (
        <Path
          d="M-30-70v-18M-23-93q4 5 0 10M-17-97q7 9 0 18"
          stroke={steel}
          strokeWidth={3}
        />
      )}
      <Rect
        x={-54}
        y={-72}
        width={30}
        height={42}
        rx={6}
        fill={pine}
        stroke={ink}
        strokeWidth={2}
      />
      <Rect x={-48} y={-67} width={18} height={6} rx={2} fill={ink} />
      <Circle
        cx={-39}
        cy={-50}
        r={6}
        fill={ink}
        stroke={paperShade}
        strokeWidth={2}
      />
      <Circle cx={-39} cy={-37} r={2} fill={blaze} />
      <Buck x={60} />
    </G>
  );
}

export function GateScene({
  isClosureRequired,
}: StandAttributes): ReactElement {
  return (
    <G>
      <Path
        d="M-260-42H-62M-260-28H-62M-260-14H-62M62-42h198M62-28h198M62-14h198"
        stroke={steel}
        strokeWidth={1.5}
      />
      <Path
        d="M-160-48V0M-112-48V0M112-48V0M160-48V0"
        stroke={bark}
        strokeWidth={4}
      />
      <Path
        d="M-54-52H54v44H-54ZM-54-37H54M-54-23H54M-54-8 0-52 54-8"
        stroke={timber}
        strokeWidth={4.5}
      />
      <Path d="M-62-98V0M62-98V0M-74-96H74" stroke={bark} strokeWidth={8} />
      <Path d="M-14-94v8M14-94v8" stroke={ink} strokeWidth={1.5} />
      <Rect x={-24} y={-87} width={48} height={16} rx={3} fill={timber} />
      <Path d="M-14-79h28" stroke={straw} strokeWidth={3} />
      {isClosureRequired && (
        <G>
          <Path
            d="M53-33v-5a4 4 0 0 1 8 0v5"
            stroke={paperShade}
            strokeWidth={2.5}
          />
          <Rect x={50} y={-34} width={14} height={12} rx={2} fill={blaze} />
        </G>
      )}
    </G>
  );
}

export function CampScene(): ReactElement {
  return (
    <G>
      <Rect x={-2} y={-90} width={12} height={28} rx={1} fill={steel} />
      <Path d="M-70 0v-52l46-30 46 30V0Z" fill={timber} />
      <Path
        d="M-69-12h90M-69-24h90M-69-36h90M-69-48h90"
        stroke={bark}
        strokeWidth={1}
      />
      <Path d="m-78-48 54-36 54 36" stroke={bark} strokeWidth={8} />
      <Rect x={-56} y={-40} width={22} height={40} rx={2} fill={ink} />
      <Path
        d="M-18-40H8v22h-26ZM-5-40v22M-18-29H8"
        fill={straw}
        stroke={bark}
        strokeWidth={2.5}
      />
      <Path
        d="M61-44c2 10 15 15 15 26a14 13 0 0 1-28 0c0-5 2-9 5-12 1 3 2 5 3 5-1-7 1-14 5-19Z"
        fill={blaze}
      />
      <Path d="M63-25c1 5 6 7 6 12a7 7 0 0 1-14 0c0-5 6-6 8-12Z" fill={straw} />
      <Path d="M46-6 78 2M78-6 46 2" stroke={bark} strokeWidth={6} />
    </G>
  );
}
