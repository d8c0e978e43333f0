import { randomUUID } from 'node:crypto';

/** In turns, each way. Requests and replies overtake each other. */
const LONGEST_DELAY = 2;

const html = (status, text) => ({ status, data: `<html>${text}</html>`, headers: {} });
const isBatch = ({ url }) => url === '/clock/batch';
// A batch needs its keys, so they are made useless instead.
const withNewKeys = (batch) => batch.replace(/(?<="idempotencyKey":")[^"]+/g, () => randomUUID());
const lost = () => Promise.reject(new Error('Network Error'));

/** Everything between the phones and the real server. */
export class Network {
  /** Copies of accepted requests, which arrive again long after. */
  stragglers = [];

  constructor({ app, turns, dice, tally, dropsKeys }) {
    Object.assign(this, { app, turns, dice, tally, dropsKeys });
  }

  async deliver({ method, url, params, data, headers }) {
    const sent = { ...headers.toJSON() };
    // A platform names a form's boundary itself.
    if (data instanceof FormData) delete sent['Content-Type'];
    if (this.dropsKeys) delete sent['Idempotency-Key'];
    const payload = this.dropsKeys && isBatch({ url }) ? withNewKeys(data) : data;
    const query = Object.fromEntries(Object.entries(params ?? {}).filter(([, value]) => value !== undefined));
    const { app, turns, dice } = this;
    await turns.skip(dice.between(0, LONGEST_DELAY));
    const reply = await turns.take(() => app.inject({ method, url, query, payload, headers: sent }));
    await turns.skip(dice.between(0, LONGEST_DELAY));
    if (isBatch({ url })) this.tally.batches++;
    if (reply.statusCode >= 500) this.tally.serverFaults++;
    return { status: reply.statusCode, data: reply.body, headers: reply.headers };
  }

  faults = {
    lostRequest: lost,
    lostReply: (request) => this.deliver(request).then(lost),
    duplicate: async (request) => (await Promise.all([this.deliver(request), this.deliver(request)]))[1],
    lateDuplicate: async (request) => {
      const reply = await this.deliver(request);
      const isRepeatable = isBatch(request)
        ? JSON.parse(reply.data).refusals?.length === 0
        : request.headers.has('Idempotency-Key');
      if (reply.status < 300 && isRepeatable) this.stragglers.push(request);
      return reply;
    },
    unavailable: async () => html(503, 'Service unavailable'),
    gatewayTimeout: (request) => this.deliver(request).then(() => html(504, 'Gateway timeout')),
    captivePortal: async () => html(this.dice.oneOf([200, 302, 403, 511]), 'Accept the terms to go online'),
  };

  /** `signal` is `good`, `poor`, `none` or `portal`. */
  carry(request, signal) {
    const byChance = signal === 'poor' && this.dice.chance(35) && this.dice.oneOf(Object.keys(this.faults));
    const fault = { none: 'lostRequest', portal: 'captivePortal' }[signal] ?? byChance;
    if (!fault) return this.deliver(request);
    // A browser sends an authorization code once; a second use rightly ends its session.
    if (String(request.data).includes('code_verifier')) return lost();
    if (request.method !== 'get') this.tally[fault]++;
    return this.faults[fault](request);
  }

  async releaseStragglers() {
    for (const request of this.stragglers.splice(0)) await this.deliver(request);
  }
}
