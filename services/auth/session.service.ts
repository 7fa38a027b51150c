import { createStore } from 'zustand/vanilla';

import { inTurn } from '@/domain/in-turn';
import type { Credentials, LoginReply } from '@/domain/protocol/wire';
import type { User } from '@/domain/rows';
import { findRow } from '@/services/database/rows.queries';
import { SecondTabError } from '@/services/database/storage-errors';
import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';
import { openWorkspace, type DevicePorts, type RunningWorkspace } from '@/services/workspace/workspace.service';

import type { SavedSession, SignInState, SessionVault } from './session.types';
import { SignOuts } from './sign-outs.service';

export interface SessionPorts extends DevicePorts {
  /** Throws if the app was built without a usable address. */
  serverUrl(): string;
  vault: SessionVault;
  /** For the sign-outs that have not reached the server. */
  signOutVault: SessionVault;
}

type OpenState = Extract<SignInState, { status: 'open' }>;

export class SessionService {
  readonly state = createStore<SignInState>(() => ({ status: 'restoring' }));
  private workspace: RunningWorkspace | null = null;
  private readonly signOuts: SignOuts;

  constructor(private readonly ports: SessionPorts) {
    this.signOuts = new SignOuts(ports.signOutVault, ports.watchWakeSignals);
  }

  /** Opens the saved session, with or without a connection. Call it again to retry after a failure. */
  restore(): Promise<void> {
    void this.signOuts.send();
    return inTurn(this, async () => {
      if (this.workspace) return;
      this.state.setState({ status: 'restoring' }, true);
      try {
        const saved = JSON.parse((await this.ports.vault.read()) ?? 'null') as SavedSession | null;
        // A token goes only to the server that issued it.
        if (saved?.baseUrl === this.ports.serverUrl()) await this.open(saved, this.ports.vault.outlivesApp);
        else this.state.setState({ status: 'signedOut' }, true);
      } catch (error) {
        this.fail(error);
      }
    });
  }

  /**
   * The way past a saved session that never opens, as when Android's keystore can no longer decrypt it.
   * That session stays until a new one replaces it, since the failure may pass and a sign-in needs a connection.
   */
  skipSavedSession(): void {
    if (this.state.getState().status === 'failed') this.state.setState({ status: 'signedOut' }, true);
  }

  /** Rejects with a `CallError` if the server is out of reach or refuses. */
  async signIn(credentials: Credentials): Promise<void> {
    const reply = await createSyncApi(this.anonymous()).login(credentials);
    void this.signOuts.send();
    await this.adopt(reply);
  }

  /** Asks the server itself, since a device can have a network that leads nowhere. */
  async isServerInReach(): Promise<boolean> {
    const isInReach = await this.anonymous().isInReach();
    if (isInReach) void this.signOuts.send();
    return isInReach;
  }

  /** Takes a new token, as after a password change. The same user carries on; another gets their own database. */
  adopt({ token, user }: LoginReply): Promise<void> {
    return inTurn(this, async () => {
      const saved = { token, user, baseUrl: this.ports.serverUrl() };
      await this.ports.vault.write(JSON.stringify(saved));
      if (this.workspace?.database.userId === user.id) {
        this.workspace.http.token = token;
        this.update({ user, needsSignIn: false });
        void this.workspace.engine.sync();
        return;
      }
      await this.close({ status: 'restoring' });
      await this.open(saved).catch((error: unknown) => this.fail(error));
    });
  }

  /** Unsent work stays in the user's database, and is sent when they next sign in here. */
  signOut(): Promise<void> {
    return inTurn(this, () => this.end());
  }

  private async end(): Promise<void> {
    const { baseUrl, token } = this.workspace?.http ?? {};
    if (baseUrl && token) await this.signOuts.add({ baseUrl, token });
    await this.ports.vault.clear();
    await this.close({ status: 'signedOut' });
  }

  private anonymous(): HttpClient {
    return new HttpClient({ baseUrl: this.ports.serverUrl() });
  }

  /** `mayBeInherited`: without its database, the session is of an earlier install, and so maybe of another owner. */
  private async open(saved: SavedSession, mayBeInherited = false): Promise<void> {
    // The first sync starts at once, and can be refused before the session shows as open.
    let needsSignIn = false;
    let isCurrent = (): boolean => false;
    const workspace = await openWorkspace(this.ports, saved, () => {
      needsSignIn = true;
      if (isCurrent()) this.update({ needsSignIn });
    });
    isCurrent = () => this.workspace === workspace;
    this.workspace = workspace;
    const { database, engine } = workspace;
    if (mayBeInherited && database.isNew) return this.end();
    const freshest = async (user: User): Promise<User> => {
      const synced = await database.read((sql) => findRow(sql, 'users', user.id)).catch(() => null);
      return synced && (synced.updatedAt ?? '') >= (user.updatedAt ?? '') ? synced : user;
    };
    const user = await freshest(saved.user);
    this.state.setState({ status: 'open', user, needsSignIn, workspace }, true);

    const refreshUser = async (): Promise<void> => {
      const before = this.state.getState();
      if (before.status !== 'open') return;
      const latest = await freshest(before.user);
      if (isCurrent() && latest.updatedAt !== before.user.updatedAt) this.update({ user: latest });
    };
    workspace.onClose(database.subscribe(({ topics }) => topics.has('users') && void refreshUser()));
    workspace.onClose(
      engine.state.subscribe(({ waiting }, previous) => {
        if (previous.waiting && !waiting) this.update({ needsSignIn: false });
      }),
    );
  }

  private async close(next: SignInState): Promise<void> {
    const { workspace } = this;
    this.workspace = null;
    this.state.setState(next, true);
    await workspace?.close();
  }

  private update(change: Partial<OpenState>): void {
    const state = this.state.getState();
    if (state.status === 'open') this.state.setState({ ...state, ...change }, true);
  }

  /** Never a sign-out: a locked keychain or a full disk says nothing about the session. */
  private fail(error: unknown): void {
    const reason = error instanceof SecondTabError ? 'secondTab' : 'storage';
    this.state.setState({ status: 'failed', reason, message: error instanceof Error ? error.message : '' }, true);
  }
}
