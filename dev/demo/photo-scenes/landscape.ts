export const SCENE_WIDTH = 800;
export const SCENE_HEIGHT = 600;
const HORIZON_Y = 340;

export interface Lighting {
  sky: [top: string, bottom: string];
  ground: [far: string, near: string];
  hills: string;
  trees: string;
  grass: string;
  sun: { x: number; y: number };
}

/** Returns a repeatable pseudorandom number from 0 to 1, so that every run draws the same scene. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Calls `drawShape` `count` times, each with two pseudorandom numbers from 0 to 1. */
export function scatterShapes(
  count: number,
  drawShape: (noiseX: number, noiseY: number) => string,
): string {
  return Array.from({ length: count }, (_, index) =>
    drawShape(getNoise(count + index), getNoise(count + index + 0.5)),
  ).join("");
}

function drawGradient(id: string, [top, bottom]: [string, string]): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;
}

function drawTreeLine(color: string): string {
  const crowns = scatterShapes(260, (x, y) => {
    const height = 26 + 14 * Math.sin(x * 19) + 10 * Math.sin(x * 47);
    return `<circle cx="${x * SCENE_WIDTH}" cy="${HORIZON_Y - y * height}" r="${17 - y * 9}"/>`;
  });
  return `<g fill="${color}">${crowns}</g>`;
}

export function drawOak(
  x: number,
  y: number,
  scale: number,
  color: string,
): string {
  const foliage = scatterShapes(190, (angle, distance) => {
    const radius = Math.sqrt(distance);
    return `<circle cx="${Math.cos(angle * Math.PI) * radius * 125}" cy="${-92 - Math.sin(angle * Math.PI) * radius * 88}" r="${19 - distance * 11}"/>`;
  });
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${color}"><path d="M-17 0Q-4-30-12-48L-62-92h14L-6-64-4-98H6L8-62 52-94h13L12-46Q6-24 18 0Z"/>${foliage}</g>`;
}

/** Blades grow with their distance below the horizon. */
export function drawGrass(count: number, topY: number, color: string): string {
  const blades = scatterShapes(count, (x, depth) => {
    const y = topY + depth * (SCENE_HEIGHT + 20 - topY);
    const height = (y - HORIZON_Y) * (0.08 + getNoise(x) * 0.16);
    const lean = (getNoise(depth) - 0.4) * height;
    return `M${x * SCENE_WIDTH} ${y}q0 ${-height / 2} ${lean} ${-height}q${-lean} ${height / 2} ${height / 14 - lean} ${height}z`;
  });
  return `<path d="${blades}" fill="${color}"/>`;
}

export function drawLandscape({
  sky,
  ground,
  hills,
  trees,
  grass,
  sun,
}: Lighting): string {
  return `
    ${drawGradient("sky", sky)}${drawGradient("ground", ground)}
    <radialGradient id="glow"><stop stop-color="#ffe2a0" stop-opacity=".85"/><stop offset="1" stop-color="#ffc670" stop-opacity="0"/></radialGradient>
    <radialGradient id="cloud"><stop stop-color="#fff" stop-opacity=".3"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect width="${SCENE_WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
    ${scatterShapes(9, (x, y) => `<ellipse cx="${x * SCENE_WIDTH}" cy="${40 + y * 170}" rx="170" ry="${24 - y * 14}" fill="url(#cloud)"/>`)}
    <circle cx="${sun.x}" cy="${sun.y}" r="190" fill="url(#glow)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="32" fill="#fff8e1"/>
    <path d="M0 250Q110 205 250 252T520 262 800 232V340H0Z" fill="${hills}" opacity=".55"/>
    <path d="M0 292Q150 250 330 284T800 266V340H0Z" fill="${hills}"/>
    ${drawTreeLine(trees)}
    <rect y="${HORIZON_Y}" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT - HORIZON_Y}" fill="url(#ground)"/>
    <g opacity=".45">${drawGrass(900, HORIZON_Y, grass)}</g>`;
}
