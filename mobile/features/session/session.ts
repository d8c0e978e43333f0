import { Refusal, type Instant } from '@timecard/domain';

import { Observable } from '@/services/observable';
import type { AuthorizationCode } from '@/services/sign-in-browser';
import { StoredValue } from '@/services/stored-value';

import { exchangeCode, revokeTokens, type Tokens } from '../api/tokens';
import { bodyOf, createTransport, type Transport } from '../api/transport';
import { readWhatOfflineNeeds } from '../time/offline-reads';
import { openAccount, readTokens, writeTokens, type Account } from './account';
import { storageKeysOf, type Device } from './device';

/** Who uses this phone. The first name is for the greeting; no more of the profile is stored. */
export interface Person {
  server: string;
  employeeId: string;
  firstName: string;
  signedInAt: Instant;
  /** The server ended the session. What is stored waits for the same person to sign in again. */
  expired?: boolean;
}

export type SessionState =
  | { status: 'starting' }
  /** The phone's storage could not be read. `start` may be tried again. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; expired: boolean }
  | { status: 'signedIn'; account: Account };

const someoneElse = (): Refusal =>
  new Refusal('wrong_person', {
    en: 'That is a different account. Sign in as yourself to go on.',
    sv: 'Det är ett annat konto. Logga in som dig själv för att fortsätta.',
  });

export class Session extends Observable<SessionState> {
  readonly transport: Transport;
  readonly person: StoredValue<Person | null>;

  constructor(private readonly device: Device) {
    super({ status: 'starting' });
    this.transport = createTransport(device);
    this.person = new StoredValue<Person | null>(device.storage, 'timecard.person', {
      version: 1,
      empty: null,
    });
  }

  /** Opens the last session without asking the server, so the app starts and clocks offline. */
  async start(): Promise<void> {
    try {
      await this.person.load();
      const person = this.person.get();
      if (person?.server === this.device.server && !person.expired)
        this.enter(await this.open(person.employeeId));
      else this.set({ status: 'signedOut', expired: person?.expired ?? false });
    } catch {
      this.set({ status: 'unreadable' });
    }
  }

  /** Finishes a sign-in. While signed in, it renews the session, for the same person only. */
  async signIn(code: AuthorizationCode): Promise<void> {
    const tokens = await exchangeCode(this.transport, code);
    const person = await this.personWith(tokens);
    const state = this.get();
    if (state.status === 'signedIn') {
      if (state.account.employeeId !== person.employeeId) {
        revokeTokens(this.transport, tokens);
        throw someoneElse();
      }
      await state.account.api.adopt(tokens);
      return this.person.change(() => person);
    }

    const previous = this.person.get();
    if (previous && previous.employeeId !== person.employeeId) await this.forget(previous);
    await writeTokens(this.device, person.employeeId, tokens);
    const account = await this.open(person.employeeId);
    try {
      await readWhatOfflineNeeds(account);
      await this.person.change(() => person);
    } catch (error) {
      await account.close();
      await this.forget(person);
      throw error;
    }
    this.enter(account);
  }

  /** Removes everything personal but the unsent items, which wait for their owner. */
  async signOut(): Promise<void> {
    const person = this.person.get();
    if (!person) return;
    // Marked first, so that a sign-out cut short is finished by whoever signs in next.
    await this.person.change(() => ({ ...person, expired: true }));
    await this.leave({ expired: false });
    const tokens = await readTokens(this.device, person.employeeId).catch(() => null);
    if (tokens) revokeTokens(this.transport, tokens);
    await this.forget(person);
  }

  /** Stops all work, as when the app closes. */
  async stop(): Promise<void> {
    const state = this.get();
    if (state.status === 'signedIn') await state.account.close();
  }

  private async personWith({ accessToken }: Tokens): Promise<Person> {
    const reply = await this.transport({ url: '/me', headers: { Authorization: `Bearer ${accessToken}` } });
    const { id, firstName } = bodyOf<{ employee: { id: string; firstName: string } }>(
      reply,
      'employee',
    ).employee;
    return { server: this.device.server, employeeId: id, firstName, signedInAt: this.device.now() };
  }

  private open(employeeId: string): Promise<Account> {
    return openAccount(this.device, employeeId, () => {
      void this.leave({ expired: true });
      this.person.change((person) => person && { ...person, expired: true }).catch(() => undefined);
    });
  }

  private enter(account: Account): void {
    this.set({ status: 'signedIn', account });
    void account.sendNow();
  }

  private async leave({ expired }: { expired: boolean }): Promise<void> {
    const stopped = this.stop();
    this.set({ status: 'signedOut', expired });
    await stopped;
  }

  private async forget({ server, employeeId }: Person): Promise<void> {
    const keys = storageKeysOf(server, employeeId);
    await this.device.secureStore.removeItem(keys.tokens);
    await this.device.storage.removeItem(keys.queries);
    await this.device.storage.removeItem(keys.preferences);
    await this.person.change(() => null);
  }
}
