const LONGEST_WORD = 32;
const LOOKALIKES = { æ: 'ä', ø: 'ö', ß: 'ss' };

const withoutAccents = text => text.normalize('NFD').replace(/\p{M}/gu, '');

/** As typed on a keyboard without å, ä and ö. */
export const fold = word => word.replace(/[åä]/g, 'a').replace(/ö/g, 'o');

/** Runs of letters and runs of digits, so "iPhone13" and "iphone 13" are the same two words. */
export function wordsOf(text) {
  const plain = text
    .replace(/[™®©]/g, ' ')
    .replace(/['’´`]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(
      /[^ -~åäö]/gu,
      letter => LOOKALIKES[letter] ?? withoutAccents(letter),
    );
  return (plain.match(/\p{L}+|\d+/gu) ?? []).map(word =>
    [...word].slice(0, LONGEST_WORD).join(''),
  );
}

export const isNumber = word => /^\d/.test(word);
