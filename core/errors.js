/**
 * errors.js
 * Faults that a person can understand and act on.
 */

/** Its `message` is fit to show. `detail` may add the cause in a second line. */
export class UserError extends Error {
  constructor(message, detail) {
    super(message);
    this.name = "UserError";
    this.detail = detail;
  }
}
