// Drawn from Microsoft's Fluent Emoji (MIT).
import { createRequire } from 'node:module';
import sharp from 'sharp';

const { icons } = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji/icons.json',
);

// A whole view, a close-up and a mirrored view.
const VIEWS = [
  'translate(11 6.5) scale(.82)',
  'translate(2 -2) scale(1.4)',
  'translate(36 8) scale(-.76 .76)',
];

export function drawPicture(icon, { hue = 270, view = 0, width = 960 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 40" width="${width}" height="${width / 1.2}">
    <rect width="48" height="40" fill="hsl(${hue}, 32%, 90%)"/>
    <rect y="29" width="48" height="11" fill="hsl(${hue}, 26%, 83%)"/>
    <g transform="${VIEWS[view]}">${icons[icon].body}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 82 });
}

export async function uploadPicture(icon, options) {
  const response = await fetch(`${process.env.STAND_INS_URL}/uploads`, {
    method: 'POST',
    headers: { 'content-type': 'image/jpeg' },
    body: await drawPicture(icon, options).toBuffer(),
  });
  return response.text();
}
