import { scatterShapes } from "./landscape";

export function drawFeeder(): string {
  const corn = scatterShapes(
    220,
    (angle, distance) =>
      `<circle cx="${400 + Math.cos(angle * 2 * Math.PI) * distance * 190}" cy="${515 + Math.sin(angle * 2 * Math.PI) * distance * 30}" r="2.2"/>`,
  );
  return `
    <linearGradient id="barrel"><stop stop-color="#1f2d1e"/><stop offset=".75" stop-color="#5d7346"/><stop offset="1" stop-color="#3a4c30"/></linearGradient>
    <ellipse cx="390" cy="518" rx="215" ry="36" fill="#5c4526" opacity=".8"/><g fill="#f7c53d">${corn}</g>
    <path d="M340 210 262 530h-14M460 210 538 530h14M420 230 446 492" fill="none" stroke="#262621" stroke-width="8" stroke-linejoin="round"/>
    <path d="M338 112H462V266L412 300H388L338 266Z" fill="url(#barrel)"/>
    <path d="M336 162H464M336 214H464M337 265H463" stroke="#1a2418" stroke-width="4" stroke-linecap="round"/>
    <path d="M331 116V106Q400 90 469 106V116ZM396 298h8v14h18v4H378v-4h18Z" fill="#1f271c"/>
    <rect x="378" y="319" width="44" height="46" rx="4" fill="url(#barrel)"/>
    <path d="M478 262 524 250 540 286 494 298Z" fill="#1d3557" stroke="#c9ced1" stroke-width="3"/>
    <path d="M492 296Q470 356 422 344" fill="none" stroke="#1a1a17" stroke-width="2"/>`;
}

export function drawTrailCamera(): string {
  const bark = scatterShapes(
    120,
    (x, y) => `M${228 + x * 236} ${y * 640 - 60}q${8 - x * 16} 30 0 70`,
  );
  const camouflage = scatterShapes(
    26,
    (x, y) =>
      `<ellipse cx="${296 + x * 108}" cy="${192 + y * 206}" rx="17" ry="7"/>`,
  );
  return `
    <linearGradient id="trunk"><stop stop-color="#2b2018"/><stop offset=".8" stop-color="#77593c"/><stop offset="1" stop-color="#55402c"/></linearGradient>
    <path d="M226 0H466Q458 380 496 600H196Q232 380 226 0Z" fill="url(#trunk)"/>
    <path d="${bark}" fill="none" stroke="#1d150f" stroke-width="3" stroke-linecap="round" opacity=".45"/>
    <path d="M222 282Q346 300 469 282v26Q346 326 221 308Z" fill="#191d16"/>
    <rect x="260" y="182" width="160" height="250" rx="24" opacity=".35"/>
    <rect x="272" y="170" width="156" height="250" rx="22" fill="#66704a" stroke="#2c3320" stroke-width="4"/>
    <g fill="#39432a" opacity=".7">${camouflage}</g>
    <rect x="292" y="190" width="116" height="58" rx="10" fill="#14130f"/>
    <path d="M308 205h86M308 219h86M308 233h86" stroke="#7c302b" stroke-width="8" stroke-linecap="round" stroke-dasharray="0.1 13.9"/>
    <circle cx="350" cy="296" r="31" fill="#101214" stroke="#2c3320" stroke-width="6"/><circle cx="350" cy="296" r="16" fill="#21405c"/><circle cx="357" cy="289" r="5" fill="#d7e9f5"/>
    <path d="M318 350h64l-8 44H326Z" fill="#17191a" stroke="#2c3320" stroke-width="4" stroke-linejoin="round"/>
    <path d="M430 222v34M430 340v34" stroke="#191d16" stroke-width="10" stroke-linecap="round"/>`;
}

export function drawTowerBlind(
  x: number,
  y: number,
  scale: number,
  color: string,
): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-30-110-48 0M30-110 48 0M-30-108 39-56H-39L30-108M-39-56 47-4M39-56-47-4" fill="none" stroke="${color}" stroke-width="4"/>
    <path d="M-38-106V-170H-46V-176L46-186V-180H38V-106ZM-27-160v18H-3v-18ZM3-160v18H27v-18Z" fill="${color}" fill-rule="evenodd"/></g>`;
}

export function drawCropRows(): string {
  const plants = scatterShapes(2400, (row, depth) => {
    const scale = 0.2 + depth ** 1.6;
    return `<circle cx="${400 + Math.round(row * 22 - 11) * 130 * scale + Math.sin(row * 900) * 20 * scale}" cy="${304 + scale * 255}" r="${scale * 11}" fill="hsl(${96 + Math.sin(row * 500) * 12},48%,${40 + Math.sin(row * 700) * 9}%)"/>`;
  });
  return `<path d="M100 352H700L800 372V600H0V372Z" fill="#65482e"/>${plants}`;
}

export function drawLane(): string {
  return `<path d="M404 340Q440 400 330 470T170 600H310Q330 540 400 470T410 340ZM418 340Q486 400 466 470T470 600H620Q540 540 536 470T425 340Z" fill="#dcc597" opacity=".9"/>`;
}

export function drawCampfire(): string {
  const flame =
    "M0 0C-90 0-92-70-58-122-56-96-44-88-38-86-48-150-8-170-6-226 40-180 26-146 42-112 54-122 58-136 58-150 100-80 92 0 0 0Z";
  const sparks = scatterShapes(
    34,
    (x, y) =>
      `<circle cx="${400 + (x - 0.5) * (220 - y * 120)}" cy="${130 + y * 190}" r="${0.8 + y * 1.4}"/>`,
  );
  const stones = [-3, 3, -2, 2, -1, 1, 0].map(
    (offset) =>
      `<ellipse cx="${400 + offset * 46}" cy="${536 - offset ** 2 * 3.4}" rx="28" ry="18"/>`,
  );
  return `
    <ellipse cx="400" cy="505" rx="380" ry="100" fill="url(#glow)" opacity=".7"/><circle cx="400" cy="410" r="230" fill="url(#glow)" opacity=".45"/>
    <g transform="translate(400 500)"><path d="${flame}" fill="#ee5a1c"/><path d="${flame}" transform="scale(-.72 .74)" fill="#fba22b"/><path d="${flame}" transform="scale(.42)" fill="#fff0b3"/></g>
    <path d="M316 516 462 482M484 516 338 482" stroke="#35190d" stroke-width="24" stroke-linecap="round"/>
    <g fill="#ffc85e">${sparks}</g><g fill="#3b302d" stroke="#1c1514" stroke-width="2">${stones.join("")}</g>`;
}
