/** Long enough that a round trip is a small part of it, and short enough that a dropped link loses little. */
const REQUEST_MS = 4_000;
const MOST_GROWTH = 4;
/** However long a small request takes, that is the link's delay and not its rate. */
const FEW_ROWS = 100;

/** How many rows a request may hold: what the link carries in a few seconds, and fewer when requests fail. */
export class RequestSize {
  private size: number;
  private failures = 0;

  constructor(
    private ceiling: number,
    first = ceiling,
  ) {
    this.size = Math.min(first, ceiling);
  }

  get current(): number {
    return this.size;
  }

  succeeded(rows: number, ms: number): void {
    this.failures = 0;
    const fitting = Math.max(FEW_ROWS, Math.floor((rows * REQUEST_MS) / Math.max(1, ms)));
    const grown = Math.min(this.ceiling, this.size * MOST_GROWTH);
    // A quick request that was not full says nothing against the size.
    this.size = Math.min(grown, ms < REQUEST_MS ? Math.max(fitting, this.size) : fitting);
  }

  /** One lost request is chance; a second in a row may be a link that drops, or a proxy that hangs up on large bodies. */
  lost(sent: number): void {
    if (++this.failures > 1) this.halve(sent);
  }

  halve(sent: number): void {
    this.size = Math.max(1, Math.floor(sent / 2));
  }

  /** A body limit will still be there next time, so the size does not grow back past it. */
  tooLarge(sent: number): void {
    this.halve(sent);
    this.ceiling = this.size;
  }
}
