import { HttpClient } from '@/services/http/http-client.service';

import type { SessionVault } from './session.types';

interface SignOut {
  baseUrl: string;
  token: string;
}

/** Keeps each token that was signed out until its server has ended it. */
export class SignOuts {
  private unsent: SignOut[] = [];
  private stopWatching: (() => void) | null = null;
  private loaded: Promise<void> | undefined;

  constructor(
    private readonly vault: SessionVault,
    private readonly watchWakeSignals: (wake: () => void) => () => void,
  ) {}

  /** Resolves once it is stored, and does not wait for the server. */
  async add(signOut: SignOut): Promise<void> {
    await (this.loaded ??= this.load());
    await this.keep([...this.unsent, signOut]);
    void this.send();
  }

  /** It is also called whenever the connection changes or the app comes to the front. */
  async send(): Promise<void> {
    await (this.loaded ??= this.load());
    if (this.unsent.length > 0) this.stopWatching ??= this.watchWakeSignals(() => void this.send());
    for (const signOut of this.unsent) {
      await new HttpClient(signOut).request({ method: 'POST', path: '/auth/logout', body: {} }).then(
        () => this.keep(this.unsent.filter((other) => other !== signOut)),
        () => undefined,
      );
    }
  }

  private async load(): Promise<void> {
    try {
      this.unsent = JSON.parse((await this.vault.read()) ?? '[]') as SignOut[];
    } catch {
      // A token that cannot be read cannot be used either, and expires.
    }
  }

  private async keep(unsent: SignOut[]): Promise<void> {
    this.unsent = unsent;
    if (unsent.length === 0) {
      this.stopWatching?.();
      this.stopWatching = null;
    }
    // A full disk must not keep anyone signed in. The list in memory is still sent.
    await (unsent.length > 0 ? this.vault.write(JSON.stringify(unsent)) : this.vault.clear()).catch(() => undefined);
  }
}
