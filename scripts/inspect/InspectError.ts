export interface Refusal {
  readonly kind: string;
  readonly [detail: string]: unknown;
}

/** Ends the script with exit status 1 and `{ "error": refusal }`. */
export class InspectError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`Refused: ${JSON.stringify(refusal)}`);
  }
}
