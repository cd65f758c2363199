import { HttpException } from '@nestjs/common';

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
}
