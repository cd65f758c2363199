const CONTROLS = [
  'state',
  'update',
  'sendFix',
  'setClock',
  'setOnline',
  'setActive',
  'setPermission',
  'setTextScale',
  'openLink',
  'pressStop',
];

/** Steers the page's simulated phone; see dev/phone/simulatedPhone.js. */
export const phoneRemote = page =>
  Object.fromEntries(
    CONTROLS.map(name => [
      name,
      async (...args) => {
        await page.waitForFunction(() => window.phone);
        return page.evaluate(call => window.phone[call.name](...call.args), {
          name,
          args,
        });
      },
    ]),
  );

/** Sets the state in which the phone first starts; a reload keeps its own. */
export const presetPhone = (page, state) =>
  page.addInitScript(text => {
    if (window === window.top) localStorage['simulated-phone'] ??= text;
  }, JSON.stringify(state));
