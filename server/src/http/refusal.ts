/** A request that the server understood and turns down. The message is shown to the person. */
export class Refusal extends Error {
  readonly statusCode: number;
  readonly code: string;
  /** Further fields of the reply. */
  readonly details: object;

  constructor(statusCode: number, code: string, message: string, details: object = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** The app shows the message under the field of that name. */
export const invalid = (field: string, message: string): Refusal =>
  new Refusal(400, 'invalid', message, { field });

export const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue.');

export const forbidden = (message = 'Your role in this family does not allow this.'): Refusal =>
  new Refusal(403, 'forbidden', message);

export const notAMember = (): Refusal =>
  new Refusal(403, 'not_a_member', 'You are not a member of this family.');

/** Also the answer for a record that exists but that the caller may not see. */
export const notFound = (): Refusal => new Refusal(404, 'not_found', 'This no longer exists.');
