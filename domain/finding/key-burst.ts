import { looksLikeCode } from './codes';

/** A scanner types a key every few milliseconds, and over Bluetooth can stall for a moment. */
const LONGEST_PAUSE_MS = 300;

/** Picks what a hardware scanner types, a quick run of characters and then Enter, out of all keys. */
export class KeyBurst {
  private text = '';
  private lastKeyAt = 0;

  constructor(private readonly onCode: (code: string) => void) {}

  /** Returns whether the key is the scanner's. Then it is no shortcut, and presses no button. */
  take(key: string, at: number): boolean {
    if (at - this.lastKeyAt > LONGEST_PAUSE_MS) this.text = '';
    if (key === 'Enter') return this.finish();
    if (key.length > 1 || (this.text === '' && !/[a-z\d]/i.test(key))) return false;
    this.text += key;
    this.lastKeyAt = at;
    return true;
  }

  private finish(): boolean {
    const code = this.text;
    this.text = '';
    if (looksLikeCode(code)) this.onCode(code);
    return code !== '';
  }
}
