/** Runs a few jobs at a time. Callers take turns, so one with many jobs delays another by a single job. */
export class FairLine {
  /** In the order of the callers' turns. */
  private readonly waiting = new Map<string, (() => void)[]>();

  constructor(private freePlaces: number) {}

  get isCrowded(): boolean {
    return this.waiting.size > 0;
  }

  async run<T>(caller: string, job: () => Promise<T>): Promise<T> {
    if (this.freePlaces > 0) this.freePlaces--;
    else await new Promise<void>((start) => this.join(caller, start));
    try {
      return await job();
    } finally {
      // After other requests' I/O, which a line of synchronous queries would otherwise shut out.
      setImmediate(() => this.passPlaceOn());
    }
  }

  private join(caller: string, start: () => void): void {
    const starts = this.waiting.get(caller) ?? [];
    starts.push(start);
    this.waiting.set(caller, starts);
  }

  private passPlaceOn(): void {
    const [next] = this.waiting;
    if (!next) return void this.freePlaces++;
    const [caller, starts] = next;
    this.waiting.delete(caller);
    starts.shift()?.();
    if (starts.length > 0) this.waiting.set(caller, starts);
  }
}
