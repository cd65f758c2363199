/**
 * Why a request failed. `kind` is offline, timeout or server (network faults),
 * refused, or signed-out. One that `isPassing` is worth trying again later.
 * `message` is for the driver.
 */
export class RequestFault extends Error {
  constructor(kind, message, details) {
    super(message);
    Object.assign(this, details);
    this.kind = kind;
    this.isNetwork = ['offline', 'timeout', 'server'].includes(kind);
    this.isPassing = this.isNetwork || this.status === 429;
  }
}

export const signedOutFault = () =>
  new RequestFault('signed-out', 'Sign in to continue.');

export function toRequestFault({ response, code: failure }) {
  if (!response) {
    return ['ECONNABORTED', 'ETIMEDOUT'].includes(failure)
      ? new RequestFault('timeout', 'That took too long. Check your signal.')
      : new RequestFault('offline', "You're offline");
  }
  const { status, data } = response;
  const { message, code, fields, retryAfterS } = data ?? {};
  // An answer without our code came from a proxy or a Wi-Fi sign-in page.
  const isRefusal = Boolean(code) && status < 500;
  return new RequestFault(
    isRefusal ? 'refused' : 'server',
    code ? message : "ZoneAhead can't be reached just now.",
    { status, code, fields, retryAfterS },
  );
}
