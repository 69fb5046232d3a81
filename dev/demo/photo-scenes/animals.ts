function drawShadow(width: number): string {
  return `<ellipse cx="390" cy="530" rx="${width / 2}" ry="13" opacity=".22"/>`;
}

const ANTLER = `<path d="M3 0C-4-22-18-36-12-50L-20-84-4-58Q2-64 12-66L10-108 21-68 36-68 42-104 45-67 57-65 68-90 65-63Q80-60 92-68 82-50 56-56 20-63 2-52-6-44 3-30L13-48 10-20 14 0Z"/>`;

export function drawDeer(color: string, hasAntlers: boolean): string {
  const antlers = `<g transform="translate(520 192) rotate(8)">${ANTLER}</g><g transform="translate(514 192) rotate(-14) scale(-.8 .95)">${ANTLER}</g>`;
  return `${drawShadow(320)}<g fill="${color}">
    <path opacity=".85" d="M285 380Q300 420 286 444L304 514 303 527H319L313 512 303 448Q332 414 338 380ZM438 385 455 452 462 514 461 526H476L471 512 469 450 470 375Z"/>
    <path d="M262 312Q290 294 340 302T428 296Q470 280 492 218L498 202Q470 196 462 166 492 168 508 190 524 183 538 192L544 172Q552 160 560 160 562 184 548 201L584 226Q590 236 579 242L538 246Q526 252 522 280 516 326 484 366 474 390 448 398L438 456 433 518 440 532H422L423 516 421 455 413 402Q360 412 312 390 296 420 262 448L260 518 267 532H249L250 516 242 442Q258 416 248 386 238 356 246 334 234 352 224 356 222 322 262 312Z"/>
    ${hasAntlers ? antlers : ""}</g>
    <path d="M246 334Q236 368 224 356 236 350 246 334ZM538 246Q526 252 523 272 514 256 524 246Z" fill="#f6ead2"/>
    <circle cx="542" cy="211" r="2.5" fill="#f6ead2"/>`;
}

export function drawHog(color: string): string {
  return `${drawShadow(380)}<g fill="${color}">
    <path opacity=".85" d="M280 450 286 492 300 526H322L310 490 330 450ZM440 450 462 526H484L478 450Z"/>
    <path d="M226 380Q246 342 310 334l10-12 8 8 14-16 6 10 16-16 6 10 16-14 6 10 18-12 4 10 18-8 4 10 18-4 2 10 18 0Q484 328 496 338L502 306Q524 324 524 358 556 396 608 424L602 454Q570 464 530 460 480 470 440 466L428 500 432 532H408L404 498 392 470Q340 476 292 458 276 480 254 492L258 532H236L228 486Q238 466 226 440 216 410 226 380Z"/>
    <path d="M230 376Q200 380 204 428" fill="none" stroke="${color}" stroke-width="6" stroke-linecap="round"/></g>
    <path d="M562 448Q582 440 576 414 570 434 556 438Z" fill="#f6ead2"/><circle cx="530" cy="392" r="3.5" fill="#f6ead2"/>`;
}

export function drawTurkey(): string {
  const tailFeathers = Array.from(
    { length: 17 },
    (_, index) => `
    <g transform="translate(380 420) rotate(${index * 12 - 104})">
      <path d="M0 0-20-168Q0-190 20-168Z" fill="#e0bb84"/><path d="M0 0-19-156Q0-170 19-156Z" fill="#211611"/>
      <path d="M0 0-15-138Q0-148 15-138Z" fill="#7a4625"/><path d="M-13-122h26M-11-106h22" stroke="#2e1c12" stroke-width="4"/>
    </g>`,
  );
  return `${drawShadow(260)}${tailFeathers.join("")}
    <path d="M384 480 380 528h22M420 478l4 50h22" fill="none" stroke="#a8735c" stroke-width="6" stroke-linecap="round"/>
    <ellipse cx="402" cy="412" rx="92" ry="80" fill="#231b17"/>
    <path d="M420 396Q350 364 326 430L312 518Q410 494 420 396Z" fill="#4a3020"/>
    <path d="M396 440 326 504M378 432 324 486M358 428 328 464" stroke="#e6d5b5" stroke-width="4" stroke-dasharray="5 5"/>
    <path d="M486 396Q514 420 508 468L498 464Q500 430 482 414Z" fill="#15100d"/>
    <path d="M452 366Q464 340 460 312H488Q484 340 492 362 476 388 452 366Z" fill="#b8322a"/>
    <path d="M490 300 510 312 488 315Z" fill="#dcc088"/><ellipse cx="476" cy="306" rx="18" ry="16" fill="#a9c6dc"/>
    <path d="M488 296Q502 306 496 332" fill="none" stroke="#b8322a" stroke-width="5" stroke-linecap="round"/><circle cx="480" cy="303" r="2.6"/>`;
}
