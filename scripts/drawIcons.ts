// Draws the app's icons from mobile/assets/mark.svg. Run it after changing the mark.
import sharp, { type Sharp } from 'sharp';
import { PALETTES } from '../mobile/theme/palette';

const mark = (side: number): Sharp =>
  sharp('mobile/assets/mark.svg').resize(side).png({ palette: true });
const icon = (side: number): Sharp => mark(side).flatten({ background: PALETTES.light.action });

await mark(1024).toFile('mobile/assets/mark.png');
await icon(1024).toFile('mobile/assets/icon.png');
await icon(192).toFile('mobile/public/icon-192.png');
await icon(512).toFile('mobile/public/icon-512.png');
