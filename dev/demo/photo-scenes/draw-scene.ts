import { drawDeer, drawHog, drawTurkey } from "./animals";
import {
  drawCampfire,
  drawCropRows,
  drawFeeder,
  drawLane,
  drawTowerBlind,
  drawTrailCamera,
} from "./landmarks";
import {
  drawGrass,
  drawLandscape,
  drawOak,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type Lighting,
} from "./landscape";

const DAWN: Lighting = {
  sky: ["#5d6f9e", "#ffbe73"],
  ground: ["#c08a48", "#40301c"],
  hills: "#b9796a",
  trees: "#7d5548",
  grass: "#2e2213",
  sun: { x: 670, y: 208 },
};
const DAY: Lighting = {
  sky: ["#5c9fd6", "#e6f0e6"],
  ground: ["#b9bd6c", "#4f6b2e"],
  hills: "#8fb0ab",
  trees: "#4f7450",
  grass: "#37501f",
  sun: { x: 690, y: 80 },
};
const EVENING: Lighting = {
  sky: ["#86b0c8", "#ffe3a6"],
  ground: ["#dcb765", "#77622b"],
  hills: "#b3ab88",
  trees: "#6f7647",
  grass: "#54451b",
  sun: { x: 670, y: 180 },
};
const DUSK: Lighting = {
  sky: ["#0f1738", "#8a5470"],
  ground: ["#2a2430", "#130f12"],
  hills: "#3a3155",
  trees: "#1b1a2e",
  grass: "#0c0a0c",
  sun: { x: 170, y: 310 },
};

const SCENES = {
  feeder: () =>
    composeScene(EVENING, drawOak(90, 385, 1.1, "#48532f"), drawFeeder()),
  trailCamera: () =>
    composeScene(DAY, drawOak(660, 372, 0.75, "#3a5c3a"), drawTrailCamera()),
  foodPlot: () =>
    composeScene(DAY, drawTowerBlind(230, 350, 0.9, "#33402c"), drawCropRows()),
  lane: () =>
    composeScene(
      DAY,
      drawLane(),
      drawOak(570, 368, 0.7, "#3f6340"),
      drawOak(130, 440, 1.7, "#2b472b"),
      drawOak(750, 430, 1.3, "#315031"),
    ),
  buck: () =>
    composeScene(
      DAWN,
      drawOak(80, 372, 0.9, "#5a3c31"),
      drawDeer("#2a1a12", true),
    ),
  doe: () =>
    composeScene(
      EVENING,
      drawOak(100, 376, 1, "#566036"),
      drawDeer("#553620", false),
    ),
  hog: () =>
    composeScene(DAWN, drawOak(150, 368, 1.25, "#5a3c31"), drawHog("#1d1512")),
  turkey: () =>
    composeScene(DAY, drawOak(110, 380, 1.3, "#3a5c3a"), drawTurkey()),
  campfire: () =>
    composeScene(DUSK, drawOak(700, 400, 1.5, "#100f1c"), drawCampfire()),
  sunrise: () =>
    composeScene(
      DAWN,
      drawOak(500, 366, 0.55, "#5a3c31"),
      drawTowerBlind(220, 500, 2, "#2a1a12"),
    ),
};

export type SceneName = keyof typeof SCENES;

function composeScene(lighting: Lighting, ...subjects: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH * 2}" height="${SCENE_HEIGHT * 2}" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
    ${drawLandscape(lighting)}${subjects.join("")}${drawGrass(240, 575, lighting.grass)}
  </svg>`;
}

/** Returns a 1600 by 1200 SVG document. */
export function drawScene(name: SceneName): string {
  return SCENES[name]();
}
