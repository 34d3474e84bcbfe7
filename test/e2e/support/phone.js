import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import { formatKronor } from '../../../functions/rules/money.js';

function translatorFor(lng) {
  const folder = `src/locales/${lng}`;
  const parts = readdirSync(folder)
    .filter(name => name.endsWith('.json'))
    .map(name => JSON.parse(readFileSync(`${folder}/${name}`)));
  const i18n = createInstance();
  i18n.init({
    lng,
    initAsync: false,
    resources: { [lng]: { translation: Object.assign(...parts) } },
  });
  i18n.services.formatter.add('kr', formatKronor);
  return i18n.t;
}

/** One user's phone: a browser context, with short ways to find what is on screen. */
export async function createPhone(
  browser,
  { language = 'en', width = 390, denied, ...options } = {},
) {
  const ports = JSON.parse(process.env.KLUBBSLAG_PORTS);
  const context = await browser.newContext({
    baseURL: `http://127.0.0.1:${ports.app}`,
    viewport: { width, height: width > 320 ? 844 : 568 },
    locale: `${language}-SE`,
    timezoneId: 'Europe/Stockholm',
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    ...options,
  });
  await context.addInitScript(
    given => {
      window.klubbslagPorts = given.ports;
      if (given.denied) localStorage.denied = given.denied;
    },
    { ports, denied },
  );

  const page = await context.newPage();
  const t = translatorFor(language);
  const role = (kind, name) =>
    page.getByRole(kind, { name, exact: typeof name === 'string' });
  const shown = locator => locator.filter({ visible: true });
  const phone = {
    page,
    context,
    t,
    role,
    text: text =>
      shown(page.getByText(text, { exact: typeof text === 'string' })),
    part: testID => shown(page.getByTestId(testID)),
    sheet: () => page.getByRole('dialog').last(),
    // A sheet's button comes after the screen's of the same name.
    button: name => role('button', name).last(),
    field: name => role('textbox', name),
    tap: name => phone.button(name).click(),
    choose: name => role('radio', name).click(),
    tick: name => role('checkbox', name).click(),
    tab: name => role('tab', name).click(),
    fill: (name, value) => phone.field(name).fill(value),

    async pickFiles(button, files) {
      const chooser = page.waitForEvent('filechooser');
      await phone.tap(button);
      await (await chooser).setFiles(files);
    },
    async continueWithGoogle({ uid }) {
      await phone.tap(t('signIn.google'));
      await phone.fill('Another account', uid);
      await page.keyboard.press('Enter');
    },
    async signIn(user) {
      await page.goto('/sign-in');
      await phone.continueWithGoogle(user);
      await page.waitForFunction(
        uid => localStorage['klubbslag.1.session']?.includes(uid),
        user.uid,
      );
    },
  };
  return phone;
}
