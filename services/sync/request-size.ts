/** How many rows a request may hold. It shrinks when requests fail and grows back as they succeed. */
export class RequestSize {
  private size: number;
  private failures = 0;

  constructor(private ceiling: number) {
    this.size = ceiling;
  }

  get current(): number {
    return this.size;
  }

  succeeded(): void {
    this.failures = 0;
    this.size = Math.min(this.ceiling, this.size * 2);
  }

  /** One lost request is chance; a second in a row may be a slow link, or a proxy that hangs up on large bodies. */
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
