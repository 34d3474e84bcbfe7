import { test as base, expect } from '@playwright/test';
import { isIndexed } from '../../support/indexes.js';
import { createMarket } from '../../support/market.js';
import { createPhone } from './phone.js';

// The browser's own notes on refused calls and lost connections, which tests cause on purpose.
const NETWORK_NOISE =
  /Failed to load resource|WebSocket|WebChannelConnection|Could not reach Cloud Firestore/;

const queriesIn = request =>
  request.url().includes('Firestore/Listen')
    ? [...new URLSearchParams(request.postData() ?? '').values()]
        .filter(value => value.includes('structuredQuery'))
        .map(value => JSON.parse(value).addTarget.query.structuredQuery)
    : [];

function watchForFaults(page, faults) {
  page.on('pageerror', error => faults.push(error.stack));
  page.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !NETWORK_NOISE.test(message.text())
    )
      faults.push(message.text());
  });
  page.on('request', request => {
    for (const query of queriesIn(request))
      if (!isIndexed(query))
        faults.push(`No index serves ${JSON.stringify(query)}`);
  });
}

export { expect };

/** Every test also fails on a console error, and on a query that has no index. */
export const test = base.extend({
  market: ({}, provide) => provide(createMarket()),
  faults: ({}, provide) => provide([]),

  /** `open(path, user, options)` gives a phone at that path, signed in unless `user` is absent. */
  async open({ browser, faults }, provide) {
    const phones = [];
    await provide(async (path, user, options) => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      watchForFaults(phone.page, faults);
      if (user) await phone.signIn(user);
      await phone.page.goto(path);
      return phone;
    });
    const seen = [...faults];
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(seen).toEqual([]);
  },
});
