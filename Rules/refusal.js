/** A request that the product refuses, with a message fit to show. */
export class Refusal extends Error {
  constructor(code, message, { status = 409, ...details } = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function notFound(what) {
  return new Refusal('not_found', `We couldn't find that ${what}.`, { status: 404 });
}

export function forbidden(code, message) {
  return new Refusal(code, message, { status: 403 });
}

/** @param fields a message for each field name */
export function invalid(fields, code = 'invalid') {
  const [firstMessage] = Object.values(fields);
  return new Refusal(code, firstMessage, { status: 422, fields });
}
