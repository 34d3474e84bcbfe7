/** A "no" that the user can act on. The app translates `reason`, filling in `details`. */
export class Refusal extends Error {
  constructor(reason, details = {}) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}

export function refuseUnless(condition, reason, details) {
  if (!condition) throw new Refusal(reason, details);
}
