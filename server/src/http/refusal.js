import { HttpException } from '@nestjs/common';

const MOST_FAULTS_NAMED = 20;

/**
 * An answer of `{ code, message, ...details }`. The app shows `message` to the
 * driver, and `details.fields` beside the form fields that it names.
 */
export class Refusal extends HttpException {
  constructor(status, code, message, details) {
    super({ code, message, ...details }, status);
    this.code = code;
  }

  /** A refusal whose message belongs beside one form field. */
  static ofField(status, code, field, message) {
    return new Refusal(status, code, message, { fields: { [field]: message } });
  }

  /** A 400 for `[field, message]` faults, with the first for each field. */
  static ofFaults(faults) {
    const fields = {};
    for (const [field, message] of faults.slice(0, MOST_FAULTS_NAMED)) {
      fields[field] ??= message;
    }
    return new Refusal(400, 'invalid', faults[0].join(': '), { fields });
  }

  /** The cause goes to the log, and never to the caller. */
  causedBy(cause) {
    return Object.assign(this, { cause });
  }
}
