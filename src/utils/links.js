import { createURL } from 'expo-linking';

const SWISH_MESSAGE_LENGTH = 50;
const NOT_IN_SWISH_MESSAGES = /[^a-zåäö\d:;.,?!()]+/gi;

export const appLink = (path, queryParams) =>
  createURL(path, { scheme: 'klubbslag', queryParams });

export function swishLink({ swishNumber, amount, message }) {
  const text = message
    .replace(NOT_IN_SWISH_MESSAGES, ' ')
    .slice(0, SWISH_MESSAGE_LENGTH)
    .trim();
  return `https://app.swish.nu/1/p/sw/?sw=${swishNumber.replace('+', '')}&amt=${amount}&cur=SEK&msg=${encodeURIComponent(text)}`;
}
