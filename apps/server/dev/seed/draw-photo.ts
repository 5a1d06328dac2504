import sharp from 'sharp';

/** Sky, sun, and three layers from far to near. */
const PALETTES = {
  sepia: ['#EAD7B0', '#FBF1D9', '#C9A26B', '#93703F', '#54402A'],
  silver: ['#DAD7CC', '#F7F3E6', '#ABA797', '#7D7A6C', '#45433B'],
  sunset: ['#F1CDB5', '#FDF0DE', '#D99579', '#A9604D', '#63372F'],
  lake: ['#CFE1DD', '#FAF1DF', '#8DB3AA', '#5A857A', '#31514A'],
  dusk: ['#CDC6E0', '#FBEFE0', '#9C90BD', '#6B6094', '#3A3457'],
} as const;

// Each motif stands on y = 0 and is about 400 units wide. Subpaths inside an outline are holes.
const MOTIF_PATHS = {
  church:
    'M-200 0V-330L-150-450-100-330V-230L0-310 100-230V-330L150-450 200-330V0ZM-40 0V-110A40 40 0 0 1 40-110V0ZM-165-260V-310H-135V-260ZM135-260V-310H165V-260Z',
  house:
    'M-170 0V-190H-210L0-350 90-281V-340H130V-251L210-190H170V0ZM-30 0V-120H30V0ZM-130-90V-150H-70V-90ZM70-90V-150H130V-90Z',
  skyline:
    'M-330 0V-180H-240V-290H-150V-140H-110V-430H-85V-500H-75V-430H-45V-500H-35V-430H-10V-220H60V-330L110-380 160-330V-160H210V-250H310V0Z',
  boat: 'M-170-60H170L120 0H-120ZM-8-75V-400L-150-75ZM8-75V-330L130-75Z',
  tree: 'M-18 0V-170C-240-130-240-340-110-350C-90-490 100-490 120-350C240-330 230-130 18-170V0Z',
  shop: 'M-200 0V-200H-225L-195-280V-330H195V-280L225-200H200V0ZM-165-50V-165H40V-50ZM85 0V-165H160V0Z',
};

export interface PhotoScene {
  palette: keyof typeof PALETTES;
  motif: keyof typeof MOTIF_PATHS;
  /** The relative height of each person in the foreground. */
  figures?: readonly number[];
  isPortrait?: boolean;
}

function drawFigure(scale: number, index: number, { length }: readonly number[]): string {
  const body =
    index % 2 === 0
      ? 'M-26-215Q0-232 26-215L62-50H16V0H-16V-50H-62Z'
      : 'M-38-212Q0-234 38-212L44-105H30L26 0H6L0-90-6 0H-26L-30-105H-44Z';
  return `<g transform="translate(${680 + (index - length / 2) * 112} 1010) scale(${scale})"><circle cy="-258" r="31"/><path d="${body}"/></g>`;
}

/** Draws a flat landscape as a JPEG. `seed` varies the hills and the sun. */
export function drawPhoto(
  { palette, motif, figures = [], isPortrait }: PhotoScene,
  seed: number,
): Promise<Buffer> {
  const [sky, sun, far, middle, near] = PALETTES[palette];
  const getOffset = (index: number) => Math.round(Math.sin(seed * 12.9 + index * 4.7) * 110);
  const frame = isPortrait
    ? 'width="1800" height="2400" viewBox="350 0 900 1200"'
    : 'width="2400" height="1800" viewBox="0 0 1600 1200"';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>
    <rect width="1600" height="1200" fill="${sky}"/>
    <circle cx="${600 + getOffset(1)}" cy="${330 + getOffset(2) / 2}" r="115" fill="${sun}"/>
    <path fill="${far}" d="M0 ${660 + getOffset(3)}C400 ${470 + getOffset(4)} 900 ${820 + getOffset(5)} 1600 ${590 + getOffset(6)}V1200H0Z"/>
    <path fill="${middle}" d="M0 ${880 + getOffset(7) / 2}C500 800 700 830 1000 830S1400 810 1600 ${850 + getOffset(8) / 2}V1200H0Z"/>
    <path fill="${middle}" fill-rule="evenodd" transform="translate(1020 836)" d="${MOTIF_PATHS[motif]}"/>
    <g fill="${near}"><path d="M0 1050C400 960 900 970 1600 1100V1200H0Z"/>${figures.map(drawFigure).join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
