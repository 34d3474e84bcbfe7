import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keysOf } from '../../functions/search/keys.js';
import { satisfies, termsOf } from '../../functions/search/query.js';

// A search, titles that it must find, and titles that it must not.
const CASES = [
  [
    'STOL',
    ['Fyra stolar', 'Pinnstolarna från köket', 'Gamingstol'],
    ['Leksakspistol', 'Pistol i plast', 'Stolpe'],
  ],
  [
    'cyklar',
    ['Röd cykel', 'Elcykel', 'Två barncyklar'],
    ['Cykelhjälm', 'Nyckel'],
  ],
  ['datorer', ['Bärbar dator', 'Speldatorn'], ['Acer Predator', 'Data och IT']],
  [
    'bord',
    ['Soffbord i teak', 'Matbordet'],
    ['Tangentbord', 'Speltangentbord', 'Bordslampa'],
  ],
  ['lampor', ['Bordslampa', 'Designslampa'], ['Lampskärm']],
  ['byxa', ['Skinnbyxor', 'Regnbyxor barn'], []],
  ['bok', ['Tre kokböcker'], ['Plånbok i läder']],
  ['ring', ['Guldring', 'Vigselringar'], ['Extra lagring', 'Väggmontering']],
  ['bil', ['Leksaksbilar'], ['Mobil']],
  ['spel', ['Brädspel'], ['Cd-spelare']],
  ['byrå', ['Teakbyrå', 'Två rokokobyråar'], []],
  ['tall', ['Bord i tall'], ['Vas i kristall']],
  ['laptop', ['Gaminglaptop', 'Två laptops'], []],
  ['sneakers', ['Herrsneakers', 'Vit sneaker'], []],
  ['bh', ['Sportbh', 'Sport-BH'], []],
  ['fatolj', ['Öronlappsfåtölj', 'Två fåtöljer'], []],
  ['vaska', ['Handväska'], []],
  ['däck', ['Fyra dack'], []],
  ['äpple', ['Äpplen i glas'], ['Apple Watch']],
  ['skål', ['Glasskålar'], ['Skal till iPhone']],
  ['röd soffa', ['Röda soffor', 'Soffa, rött tyg'], ['Blå soffa', 'Röd matta']],
  ['iphone13', ['iPhone 13 Pro', 'IPHONE13'], ['iPhone 12']],
  ['ps5', ['PlayStation 5'], ['PS4 med 5 spel']],
  ['ipad 5', ['iPad Air 5'], ['iPad 4']],
  ['t-shirt', ['Tshirt herr', 'T shirt', 'Tre T-shirts'], ['Skjorta']],
  ['tshirt', ['T-shirt herr'], []],
  ['vinter jacka', ['Vinterjacka'], ['Vinterdäck']],
  ['herrjacka', ['Herr jacka', 'Jacka herr'], ['Damjacka']],
  ['bord lampa', ['Bordslampa'], []],
  ['lego', ['Legobitar'], []],
  ['hermes', ['Hermès scarf'], []],
  ["levi's", ['Levis 501'], []],
];

const finds = (search, listing, options) =>
  satisfies(keysOf(listing), termsOf(search, options));

for (const [search, wanted, unwanted] of CASES) {
  test(`"${search}"`, () => {
    assert.deepEqual(
      [...wanted, ...unwanted].filter(title => finds(search, { title })),
      wanted,
    );
  });
}

test("only the description's opening words count", () => {
  const listing = {
    title: 'Fint fynd',
    description: `En byrå i teak. ${'och '.repeat(20)} mässing`,
  };
  assert.deepEqual(
    ['teak', 'mässing'].map(word => finds(word, listing)),
    [true, false],
  );
});

test('an unfinished last word matches by its start', () => {
  assert.deepEqual(
    ['sonos högt', 'sonos hogt', 'son högt'].map(text =>
      finds(text, { title: 'Sonos högtalare' }, { unfinished: true }),
    ),
    [true, true, false],
  );
});

test('punctuation, emoji and blanks ask for nothing', () => {
  assert.deepEqual(
    ['?!', '🪑', '   ', '™'].flatMap(text => termsOf(text)),
    [],
  );
});
