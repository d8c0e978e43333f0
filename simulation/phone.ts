import { Session } from '@/features/session/session';
import { readWhatOfflineNeeds } from '@/features/time/offline-reads';

import { browserOn, PASSWORD, REDIRECT } from '../server/test/support/browser';

const never = new Promise(() => undefined);

/** The app's real session, queue and API client, on storage and a network that fail. */
export class Phone {
  signal = 'good';
  /** `sound`, `full` or `failing`. */
  disk = 'sound';
  /** The app is killed when this many more steps of I/O have begun or ended. */
  stepsToLive = Infinity;
  stored = new Map();
  keychain = new Map();
  receiptFolders = {};
  madeIds = [];

  constructor(world, users) {
    Object.assign(this, { world, users });
  }

  get account() {
    return this.isRunning ? this.session.get().account : undefined;
  }

  /** Waits for the work, unless the app is killed first. */
  whileAlive(work) {
    return new Promise((resolve, reject) => {
      this.onKilled = () => reject(new Error('killed'));
      work().then(resolve, reject);
    });
  }

  kill() {
    if (!this.isRunning) return;
    this.isRunning = false;
    this.stepsToLive = Infinity;
    this.world.tally.kills++;
    void this.session.stop();
    this.onKilled?.();
  }

  async launch() {
    const { dice, network } = this.world;
    const step = () => {
      if (this.session === session && --this.stepsToLive < 0) this.kill();
      return this.session === session && this.isRunning ? undefined : never;
    };
    const io =
      (work) =>
      async (...args) => {
        await step();
        try {
          return await work(...args);
        } finally {
          await step();
        }
      };
    const session = new Session({
      server: 'https://time.example.com',
      storage: this.storeOver(this.stored, io),
      secureStore: this.storeOver(this.keychain, io),
      receiptFolder: (name) => this.receiptsIn(name, io),
      adapter: io((request) => network.carry(request, this.signal)),
      newId: () => this.madeIds[this.madeIds.push(dice.uuid()) - 1],
      language: () => 'en',
      now: () => new Date().toISOString(),
    });
    Object.assign(this, { session, isRunning: true });
    await this.whileAlive(() => session.start());
  }

  storeOver(values, io) {
    const { dice, tally } = this.world;
    const failIf = (fails) => {
      if (!fails) return;
      tally.storageFaults++;
      throw new Error('storage failed');
    };
    const failByChance = () => failIf(this.disk === 'failing' && dice.chance(15));
    return {
      getItem: io((key) => failByChance() ?? values.get(key) ?? null),
      setItem: io((key, text) => {
        failByChance();
        failIf(this.disk === 'full' && text.length > (values.get(key)?.length ?? 0));
        values.set(key, text);
      }),
      removeItem: io((key) => failByChance() ?? void values.delete(key)),
    };
  }

  /** A scan's address is a `data:` URL. */
  receiptsIn(name, io) {
    const uris = (this.receiptFolders[name] ??= new Map());
    const { getItem, setItem, removeItem } = this.storeOver(uris, io);
    return {
      keep: setItem,
      uriOf: getItem,
      partOf: (id) =>
        getItem(id).then((uri) => uri && this.world.turns.take(async () => (await fetch(uri)).blob())),
      remove: removeItem,
      ids: async () => [...uris.keys()],
    };
  }

  /** Through the server's own sign-in page. */
  async signIn({ workEmail: email }) {
    const { turns, url } = this.world;
    const { submit, verifier } = await turns.take(() => browserOn(url).startSignIn());
    const { returnedTo } = await turns.take(() => submit({ email, password: PASSWORD }));
    const code = returnedTo.searchParams.get('code');
    await this.whileAlive(() =>
      this.session.signIn({ clientId: 'timecard', code, codeVerifier: verifier, redirectUri: REDIRECT }),
    );
    this.world.tally.signIns++;
  }

  /** What a return to the app does: send the queue, and read again. */
  comeToFront() {
    const { account } = this;
    void account.queries.invalidateQueries();
    return this.whileAlive(() => Promise.all([account.sendNow(), readWhatOfflineNeeds(account)]));
  }
}
