import { formatKronor as kr } from '../rules/money.js';

// Each event gives a notification's heading and body.
export const sv = {
  reminder: ({ title, minutesLeft }) => [
    'Slutar snart',
    `”${title}” slutar om ${minutesLeft} min.`,
  ],
  outbid: ({ title, price }) => [
    'Du är överbjuden',
    `”${title}” står nu i ${kr(price)}.`,
  ],
  won: ({ title, price }) => [
    'Du vann auktionen',
    `Du vann ”${title}” för ${kr(price)}. Öppna ordern i Klubbslag och betala inom 7 dagar.`,
  ],
  sold: ({ title, price }) => [
    'Din vara är såld',
    `”${title}” såldes för ${kr(price)}. Öppna ordern i Klubbslag för att se nästa steg.`,
  ],
  checkout: ({ title }) => [
    'Köparen har valt',
    `Leverans och betalsätt är valda för ”${title}”.`,
  ],
  payment_details: ({ title }) => [
    'Nya betaluppgifter',
    `Säljaren har uppdaterat betaluppgifterna för ”${title}”.`,
  ],
  paid: ({ title }) => [
    'Betalningen är mottagen',
    `Säljaren har fått betalt för ”${title}”.`,
  ],
  shipped: ({ title }) => [
    'Varan är skickad',
    `”${title}” är på väg till dig.`,
  ],
  handed_over: ({ title }) => [
    'Varan är överlämnad',
    `Bekräfta att du har fått ”${title}”.`,
  ],
  completed: ({ title }) => [
    'Affären är klar',
    `Köparen har tagit emot ”${title}”.`,
  ],
  cancelled: ({ title }) => [
    'Ordern är avbruten',
    `”${title}” betalades inte i tid.`,
  ],
};
