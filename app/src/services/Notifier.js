/**
 * The Notifier interface. The entry point hands in an implementation, and each
 * method returns a promise.
 *
 * - `schedule({ id, title, body, fireAt, link })` shows a reminder at `fireAt`
 *   (epoch milliseconds), replacing any with the same id.
 * - `cancel(id)` removes one, whether it is waiting or showing.
 * - `show({ id, title, body, link, isUrgent })` shows one now; an urgent one
 *   interrupts whatever is on screen.
 * - `registerToken()` gives a push token, or null when there is no push service.
 *
 * A tapped notification's `link` arrives through `device.links`.
 */
const METHODS = ['schedule', 'cancel', 'show', 'registerToken'];

export function requireNotifier(notifier) {
  const missing = METHODS.filter(
    name => typeof notifier?.[name] !== 'function',
  );
  if (missing.length)
    throw new Error(`The Notifier lacks ${missing.join(', ')}`);
}
