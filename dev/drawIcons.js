// npm run icons: draws the app's icons from src/assets/gavel.svg.
import sharp from 'sharp';
import { palettes } from '../src/styles/colors.js';

const gavel = () => sharp('src/assets/gavel.svg');
// The drawing leaves the margin that Android's adaptive icon needs; the other icons do without it.
const tile = size =>
  gavel()
    .extract({ left: 152, top: 152, width: 720, height: 720 })
    .resize(size)
    .flatten({ background: palettes.light.primary });

await gavel().toFile('src/assets/gavel.png');
await tile(1024).toFile('src/assets/icon.png');
await tile(240).toFile('src/assets/mark.png');
