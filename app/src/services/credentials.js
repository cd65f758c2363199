/**
 * `{ accountId, accessToken, refreshToken }` in the keychain. An expired
 * sign-in keeps only `accountId`, so that its drive and queued writes reopen.
 */
export function createCredentials(keychain) {
  let held = null;
  return {
    current: () => held,
    async load() {
      held = JSON.parse(await keychain.read());
      return held;
    },
    keep(next) {
      held = next;
      return keychain.write(JSON.stringify(next));
    },
    forget() {
      held = null;
      return keychain.clear();
    },
  };
}
