/** An ornament in a square of 100, as SVG path data. */
export interface MotifPaths {
  lines?: string;
  lineWidth?: number;
  solids?: string;
}

function repeat(count: number, draw: (step: number) => string): string {
  return Array.from({ length: count }, (_, step) => draw(step)).join('');
}

function circle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

/** Rounded, so that every JavaScript engine writes the same path. */
function polar(x: number, y: number, radius: number, degrees: number): [number, number] {
  const angle = (degrees * Math.PI) / 180;
  const round = (value: number): number => Math.round(value * 4) / 4;
  return [round(x + radius * Math.sin(angle)), round(y - radius * Math.cos(angle))];
}

function star(x: number, y: number, radius: number): string {
  return `M${repeat(10, (step) => ` ${polar(x, y, step % 2 ? radius * 0.4 : radius, step * 36)}`)}Z`;
}

function sparkle(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}${repeat(4, (step) => `Q${x} ${y} ${polar(x, y, radius, 90 + step * 90)}`)}Z`;
}

export const MOTIFS = {
  // An Art Deco fan.
  1920: () => ({
    lines:
      repeat(13, (ray) => `M${polar(50, 66, 14, ray * 15 - 90)}L${polar(50, 66, 42, ray * 15 - 90)}`) +
      'M3 66a47 47 0 0 1 94 0ZM8 66a42 42 0 0 1 84 0M14 72h72M26 78h48M38 84h24',
    lineWidth: 1.4,
    solids: 'M40 66a10 10 0 0 1 20 0Z',
  }),
  // Searchlights at a premiere.
  1930: () => ({
    lines: 'M40 86L4 26l16-8ZM60 86l36-60-16-8ZM18 86h64M26 92h48',
    lineWidth: 1.4,
    solids: star(50, 28, 17) + star(50, 58, 5),
  }),
  // A winged roundel.
  1940: () => ({
    lines:
      circle(50, 50, 24) +
      repeat(3, (bar) => `M${2 + bar * 5} ${42 + bar * 8}H20M80 ${42 + bar * 8}H${98 - bar * 5}`),
    lineWidth: 3,
    solids: star(50, 50, 20),
  }),
  // A starburst wall clock.
  1950: () => ({
    lines: repeat(12, (ray) => `M50 50L${polar(50, 50, ray % 2 ? 28 : 42, ray * 30)}`),
    lineWidth: 1.4,
    solids:
      circle(50, 50, 8) +
      repeat(12, (ray) => circle(...polar(50, 50, ray % 2 ? 28 : 42, ray * 30), ray % 2 ? 3 : 5)),
  }),
  // A pop-art daisy.
  1960: () => ({
    solids: circle(50, 50, 10) + repeat(6, (petal) => circle(...polar(50, 50, 29, petal * 60), 15)),
  }),
  // Rainbow stripes.
  1970: () => ({
    lines: repeat(
      4,
      (band) => `M${8 + band * 11} 86V54a${42 - band * 11} ${42 - band * 11} 0 0 1 ${84 - band * 22} 0V86`,
    ),
    lineWidth: 7,
  }),
  // A neon sunset over a grid.
  1980: () => ({
    lines:
      'M20 46h60M22 52h56M2 60h96M2 68h96M2 79h96' +
      repeat(7, (rail) => `M${26 + rail * 8} 60L${2 + rail * 16} 92`),
    lineWidth: 1.8,
    solids: 'M20 41a30 30 0 0 1 60 0Z',
  }),
  // A smiling face from a club flyer.
  1990: () => ({ lines: `${circle(50, 50, 40)}M38 34v12M62 34v12M27 57q23 28 46 0`, lineWidth: 5 }),
  // Chrome sparkles in orbit.
  2000: () => ({
    lines: 'M7 70A47 16 -25 0 1 93 30A47 16 -25 0 1 7 70',
    lineWidth: 1.8,
    solids: sparkle(50, 50, 38) + sparkle(18, 20, 11) + sparkle(84, 78, 13),
  }),
  // A badge of mountains.
  2010: () => ({
    lines: `${circle(50, 50, 43)}M20 66l22-34 22 34ZM55 52l8-12 17 26H64M34 74h32`,
    lineWidth: 1.8,
    solids: circle(64, 26, 5),
  }),
  individual: () => ({
    solids: 'M62 2L20 56h24L34 98l48-60H56Z',
    lines: 'M8 14l12 12M20 14L8 26M78 72l12 12M90 72L78 84',
    lineWidth: 3,
  }),
  fun: () => ({
    lines: 'M6 34q6-20 16-9t18-12M58 90q4-16 15-10t19-12M80 34l10 8M14 60l-6 8',
    lineWidth: 4,
    solids: star(50, 50, 22) + circle(72, 14, 6) + circle(28, 84, 5),
  }),
  creative: () => ({
    solids:
      'M48 84C2 54 20 18 48 42C76 18 94 54 48 84Z' +
      sparkle(84, 20, 15) +
      sparkle(14, 18, 9) +
      sparkle(86, 80, 8),
  }),
} satisfies Record<string, () => MotifPaths>;

export type MotifKey = keyof typeof MOTIFS;
