import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { ILLUSTRATION_COLORS } from "@/constants/theme";
import type { StandAttributes } from "@shared/records/stand-attributes";

const {
  bark,
  blaze,
  grass,
  ink,
  leaf,
  paperShade,
  pine,
  steel,
  straw,
  timber,
} = ILLUSTRATION_COLORS;

export function LadderScene(): ReactElement {
  return (
    <G>
      <Path d="M-27 0q5-8 5-24v-72h18v72q0 16 5 24Z" fill={bark} />
      <Path d="M-18-72-44-98" stroke={bark} strokeWidth={7} />
      <Circle cx={-54} cy={-106} r={22} fill={pine} />
      <Circle cx={22} cy={-118} r={24} fill={pine} />
      <Circle cx={-17} cy={-120} r={31} fill={grass} />
      <Path d="M-22-66h18M-22-30h18" stroke={blaze} strokeWidth={3} />
      <Path
        d="M12-58 26 2M25-58 39 2M14-48h13M17-38h13M19-28h13M21-18h13M24-8h13M-3-30h21"
        stroke="currentColor"
        strokeWidth={2.5}
      />
      <Path
        d="M-2-86v28h29M-2-80h27v22"
        stroke="currentColor"
        strokeWidth={3}
      />
      <Path d="M0-84v16h12" stroke={timber} strokeWidth={5} />
    </G>
  );
}

/** `y` is the height of the floor. */
function BlindHouse({ y, scale }: { y: number; scale: number }): ReactElement {
  return (
    <G transform={`translate(0 ${y}) scale(${scale})`}>
      <Rect x={-34} y={-54} width={68} height={54} rx={2} fill={timber} />
      <Path d="M-33-18h66M-33-9h66" stroke={bark} strokeWidth={1} />
      <Rect x={-27} y={-42} width={32} height={13} rx={2} fill={ink} />
      <Rect x={11} y={-42} width={17} height={42} rx={2} fill={bark} />
      <Circle cx={15} cy={-20} r={1.6} fill={straw} />
      <Path
        d="M-40-53 0-67l40 14ZM-37 0h74"
        fill={bark}
        stroke={bark}
        strokeWidth={5}
      />
    </G>
  );
}

export function BoxScene({ entryType }: StandAttributes): ReactElement {
  if (entryType !== "stairs" && entryType !== "ladder")
    return <BlindHouse y={-2} scale={1.2} />;
  return (
    <G>
      <Path
        d="M-27-34-32 0M27-34 32 0M-28-30 31-5M28-30-31-5"
        stroke={bark}
        strokeWidth={4}
      />
      <BlindHouse y={-36} scale={1} />
      <Path
        d={
          entryType === "stairs"
            ? "M36-36h10v9h9v9h9v9h9V0M40-34 73 0M36-56h10l27 27v20M46-56v20"
            : "M12-36V3M27-36V3M12-28h15M12-19h15M12-10h15M12-2h15"
        }
        stroke="currentColor"
        strokeWidth={3}
      />
    </G>
  );
}

export function TowerScene(): ReactElement {
  return (
    <G>
      <Path
        d="M-17-68-32 0M17-68 32 0M-18-64 24-36H-24L18-64M-24-36 31-4M24-36-31-4"
        stroke={bark}
        strokeWidth={3.5}
      />
      <Path
        d="M7-68V3M18-68V3M7-59h11M7-50h11M7-41h11M7-32h11M7-23h11M7-14h11M7-5h11"
        stroke="currentColor"
        strokeWidth={2}
      />
      <BlindHouse y={-69} scale={0.66} />
    </G>
  );
}

export function GroundScene({ blindStyle }: StandAttributes): ReactElement {
  if (blindStyle === "brush")
    return (
      <G>
        <Path
          d="M-44-30-62-54M-24-48-32-76M20-48l12-28M42-30l22-22M-2-54v-24"
          stroke={bark}
          strokeWidth={3.5}
        />
        <Path
          d="M-58 0a18 18 0 0 1 4-32 22 22 0 0 1 28-24 28 24 0 0 1 50 0 22 22 0 0 1 30 24A18 18 0 0 1 58 0Z"
          fill={pine}
        />
        <Rect x={-24} y={-46} width={48} height={16} rx={8} fill={ink} />
        <Path
          d="m-44-36 6 6M36-42l6-4M-8-58l6 2M44-20l8-2M-52-16l7-3M10-56l6-3"
          stroke={leaf}
          strokeWidth={4}
        />
        <Path d="M-48-2 36-22M-36-22 50-3" stroke={timber} strokeWidth={4.5} />
      </G>
    );
  return (
    <G>
      <Path d="M-44-44-72 0M44-44 72 0" stroke={paperShade} strokeWidth={1.5} />
      <Path d="M-50 0q0-40 12-62Q-20-78 0-78t38 16Q50-40 50 0Z" fill={pine} />
      <Path
        d="M-38-14q8-8 18-2M14-12q10 4 20-4M-12-66q8-4 18 0M38-36l2 8"
        stroke={timber}
        strokeWidth={6}
      />
      <Path
        d="M-30-52h24l-12 22ZM6-52h24L18-30Z"
        fill={ink}
        stroke={ink}
        strokeWidth={5}
      />
      <Path d="M-72-4v6M72-4v6" stroke={steel} strokeWidth={3} />
      <Path d="M-9-78H9" stroke={blaze} strokeWidth={5} />
    </G>
  );
}
