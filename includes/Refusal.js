/** An expected failure. `code` picks the words that the user reads; the message never holds an address. */
export class Refusal extends Error {
  constructor(code, message = code, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

/** An error as a value that a screen can show. */
export const faultOf = error =>
  error instanceof Refusal
    ? { code: error.code, details: error.details }
    : { code: 'unexpected', details: {} };
