import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page. */
function findFlaws() {
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const all = selector =>
    [...document.querySelectorAll(selector)].filter(isShown);
  const nameOf = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);
  const scrollsSideways = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  const texts = all('[dir=auto]');
  const isSmall = ({ width, height }) => Math.min(width, height) < 43.5;
  const isOutside = ({ left, right }) =>
    left < -1 || right > window.innerWidth + 1;
  return [
    ...all(
      '[role=button],[role=link],[role=tab],[role=radio],[role=checkbox],input:not([role=switch])',
    )
      .filter(control => isSmall(control.getBoundingClientRect()))
      .map(control => `too small: ${nameOf(control)}`),
    ...texts
      .filter(
        text =>
          isOutside(text.getBoundingClientRect()) && !scrollsSideways(text),
      )
      .map(text => `clipped: ${nameOf(text)}`),
    ...texts
      .filter(text =>
        /^[a-z]\w+(\.\w+)+$|{{|undefined|NaN/.test(text.textContent),
      )
      .map(text => `untranslated: ${nameOf(text)}`),
  ];
}

/** Checks what is on screen, and saves a picture of it under .local/screens. */
export async function inspect({ page }, path) {
  // Lets a sheet finish rising.
  await page.waitForTimeout(350);
  await page.screenshot({ path: `.local/screens/${path}.png` });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect
    .soft([...serious, ...(await page.evaluate(findFlaws))], path)
    .toEqual([]);
}
