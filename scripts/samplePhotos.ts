// Stand-ins for the sample school's photos, drawn as SVG.
import sharp from 'sharp';

const tiledWall = (tile: string, grout: string): string => `
  <pattern id="tiles" width="100" height="100" patternUnits="userSpaceOnUse">
    <rect width="100" height="100" fill="${grout}"/>
    <rect x="3" y="3" width="94" height="94" rx="4" fill="${tile}"/>
  </pattern>
  <rect width="800" height="600" fill="url(#tiles)"/>`;

const SINK = `${tiledWall('#cfe3e6', '#eef3f3')}
  <path d="M90 440h620c0 120-90 190-200 190H290c-110 0-200-70-200-190z" fill="#f4f5f4"/>
  <ellipse cx="400" cy="440" rx="320" ry="58" fill="#fff"/>
  <ellipse cx="400" cy="446" rx="262" ry="36" fill="#d9dfe1"/>
  <g fill="none" stroke-linecap="round">
    <path d="M500 392V190c0-90-130-90-130 0v24" stroke="#7d8890" stroke-width="44"/>
    <path d="M493 380V190c0-80-130-96-130 0v18" stroke="#c3ccd2" stroke-width="12"/>
    <path d="M524 330l74-34" stroke="#68737b" stroke-width="22"/>
  </g>`;

const drop = (y: number): string =>
  `<path d="M370 ${y}c10 16 15 24 15 32a15 15 0 0 1-30 0c0-8 5-16 15-32z" fill="#3f9bd8"/>`;

const DRAWINGS = {
  leakingTap: `${SINK}${drop(250)}${drop(335)}
    <ellipse cx="380" cy="452" rx="170" ry="20" fill="#8cc5ea"/>`,
  mendedTap: SINK,
  crackedTiles: `${tiledWall('#e8dcc8', '#b9ad99')}
    <path d="M300 200h130l70 60v140H380l-80-70z" fill="#857b6d"/>
    <path d="M300 200l-70-50-30-80M500 400l80 40 40 90M430 200l60-80 90-20M300 330l-110 50"
      fill="none" stroke="#4e463c" stroke-width="6" stroke-linejoin="round"/>`,
};

export function drawPhoto(name: keyof typeof DRAWINGS): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200"
    viewBox="0 0 800 600">${DRAWINGS[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
