export const accountFor = (uid, name) => ({
  uid,
  name,
  email: `${uid}@example.test`,
});

export const TEST_ACCOUNTS = [
  { ...accountFor('astrid', 'Astrid Lind'), county: 'AB', area: 'Södermalm' },
  {
    ...accountFor('bashir', 'Bashir Noor'),
    county: 'O',
    area: 'Majorna, Göteborg',
  },
  { ...accountFor('cecilia', 'Cecilia Ek'), county: 'M', area: 'Lund' },
  { ...accountFor('david', 'David Åberg'), county: 'AC', area: 'Umeå' },
  { ...accountFor('elsa', 'Elsa Öst'), county: 'W', area: 'Falun' },
];

/** The Auth emulator takes plain JSON for Google's token. */
export const idTokenFor = ({ uid, name, email }) =>
  JSON.stringify({ sub: uid, name, email, email_verified: true });
