// What users do, in the English app.
import { randomInt } from 'node:crypto';
import { drawPicture } from '../../../dev/seed/pictures.js';

/** A word that no other test's listing has. */
export const rareWord = () =>
  `Q${Array.from({ length: 7 }, () => 'bcdfghjkmpvxz'[randomInt(13)]).join('')}`;

export const asFile = (buffer, mimeType = 'image/jpeg') => ({
  name: 'photo',
  mimeType,
  buffer,
});

export const photos = count =>
  Promise.all(
    ['chair', 'teapot', 'camera', 'coat', 'bicycle', 'guitar']
      .slice(0, count)
      .map(async icon =>
        asFile(await drawPicture(icon, { width: 480 }).toBuffer()),
      ),
  );

export const sentTo = async (list, matches) =>
  (await (await fetch(`${process.env.STAND_INS_URL}/${list}`)).json()).filter(
    matches,
  );

export async function placeBid(phone, amount, { asMax } = {}) {
  if (!(await phone.sheet().isVisible())) await phone.tap('Bid');
  await phone.fill('Your bid', amount);
  if (asMax) await phone.tick(/^Use as max bid/);
  await phone.tap(/^(Place bid|Bid again)/);
}

export async function addPhotos(phone, files) {
  await phone.pickFiles('Choose photos', files);
  await phone
    .part('photo')
    .nth(files.length - 1)
    .waitFor();
}

/** From the Sell tab to the preview, with pickup and Swish. */
export async function composeListing(
  phone,
  { title, files, price = '100', isFixed },
) {
  await phone.tab('Sell');
  await addPhotos(phone, files ?? (await photos(1)));
  await phone.tap('Next');
  await phone.fill('Title', title);
  await phone.choose('Home');
  await phone.choose('Used');
  await phone.tap('Next');
  await phone.choose(isFixed ? /^Fixed price/ : '3 days');
  await phone.fill(isFixed ? 'Price' : 'Start price', price);
  await phone.tap('Next');
  await phone.role('switch', 'Offer pickup').check();
  await phone.tap('Next');
  await phone.role('checkbox', /^Swish/).check();
  await phone.tap('Next');
}

export async function openTrades(phone, segment) {
  await phone.tab('My Trades');
  await phone.tab(segment);
}

export async function confirmStep(phone, name) {
  await phone.tap(name);
  await phone.tap('Confirm');
  await phone.sheet().waitFor({ state: 'hidden' });
}

export async function fillAddress(phone) {
  const address = {
    'Full name': 'Berit Berg',
    'Street address': 'Storgatan 1',
    'Postal code': '11455',
    Town: 'Stockholm',
    'Mobile number': '0701740610',
  };
  for (const [name, value] of Object.entries(address))
    await phone.fill(name, value);
}

/** The next such call reaches the server, but its answer never reaches the phone. */
export const loseAnswerTo = ({ page }, name) =>
  page.route(`**/${name}`, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
