export type SceneName =
  | "feeder"
  | "trailCamera"
  | "foodPlot"
  | "lane"
  | "buck"
  | "doe"
  | "hog"
  | "turkey"
  | "campfire"
  | "sunrise";

export function drawScene(name: SceneName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" id="${name}" width="1600" height="1200"><rect width="1600" height="1200" fill="#365"/></svg>`;
}
