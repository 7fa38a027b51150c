/** 32 kbit/s: the slowest link on which a large body is given the time to arrive. */
const SLOWEST_BYTES_PER_MS = 4;
/** A dead connection is given up after this, however much was sent into it. */
const LONGEST_DRAIN_MS = 300_000;

/**
 * Calls `onSilence` once nothing has moved for `limitMs`. Upload progress reports what the system has taken, not what
 * has left, and Android may report none, so until a reply begins the body also gets the time that a slow link needs.
 */
export class SilenceTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private drainedAt: number;
  private isStopped = false;

  constructor(
    private readonly limitMs: number,
    bodyBytes: number,
    private readonly onSilence: () => void,
  ) {
    this.drainedAt = performance.now() + bodyBytes / SLOWEST_BYTES_PER_MS;
    this.noteProgress();
  }

  noteProgress(): void {
    if (this.isStopped) return;
    const drainMs = Math.min(Math.max(this.drainedAt - performance.now(), 0), LONGEST_DRAIN_MS);
    clearTimeout(this.timer);
    this.timer = setTimeout(this.onSilence, drainMs + this.limitMs);
  }

  noteReply(): void {
    this.drainedAt = 0;
    this.noteProgress();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }
}
