import { useId, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { ClipPath, Defs, G, Path, Rect } from "react-native-svg";

import {
  ChatScene,
  HarvestScene,
  NoSignalScene,
  WoodsScene,
} from "@/components/illustrations/OutdoorScenes";
import {
  CalendarScene,
  DocumentsScene,
  DuesScene,
  MapScene,
  TasksScene,
} from "@/components/illustrations/PaperScenes";
import { Pine } from "@/components/illustrations/Pine";
import { ILLUSTRATION_COLORS } from "@/constants/theme";
import { useIsCompactWindow } from "@/hooks/use-compact-window";
import { usePalette } from "@/hooks/use-palette";

const WIDTH = 200;
const HEIGHT = 144;
const COMPACT_SCALE = 0.55;

const SCENES = {
  woods: WoodsScene,
  map: MapScene,
  tasks: TasksScene,
  chat: ChatScene,
  calendar: CalendarScene,
  harvest: HarvestScene,
  dues: DuesScene,
  documents: DocumentsScene,
  "no-signal": NoSignalScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
}

/** Draws the named scene over a shared background of hills and pines. */
export function Illustration({ name }: IllustrationProps): ReactElement {
  const palette = usePalette();
  const clipPathId = useId();
  const scale = useIsCompactWindow() ? COMPACT_SCALE : 1;
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Defs>
          <ClipPath id={clipPathId}>
            <Rect width={WIDTH} height={HEIGHT} rx={HEIGHT / 2} />
          </ClipPath>
        </Defs>
        <G
          clipPath={`url(#${clipPathId})`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect
            width={WIDTH}
            height={HEIGHT}
            fill={palette.tones.success.surface}
          />
          <Path
            d="M0 88c30-20 58-14 90-2s70-22 110-8v66H0Z"
            fill={ILLUSTRATION_COLORS.leaf}
            opacity={0.22}
          />
          <Path
            d="M0 106c50-12 130 10 200-4v42H0Z"
            fill={ILLUSTRATION_COLORS.leaf}
            opacity={0.38}
          />
          <Pine x={29} y={108} scale={0.85} />
          <Pine x={181} y={104} scale={0.55} />
          <Pine x={164} y={112} scale={0.8} />
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
