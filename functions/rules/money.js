/** 1200 → "1 200 kr", in both languages, with spaces that never break a line. */
export const formatKronor = amount =>
  `${String(amount).replace(/\B(?=(\d{3})+$)/g, '\u00a0')}\u00a0kr`;
