// npm run rates: loads rates.json into the project named by GCLOUD_PROJECT.
import { readFile } from 'node:fs/promises';
import { replaceRates } from './rates.js';

const rates = JSON.parse(
  await readFile(new URL('rates.json', import.meta.url), 'utf8'),
);
await replaceRates(rates);
console.log(`Loaded ${rates.length} shipping rates.`);
