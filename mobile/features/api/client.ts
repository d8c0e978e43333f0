import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { ConnectionNeeded } from '@/services/connection-needed';

import { refreshTokens, revokeTokens, type Tokens } from './tokens';
import { bodyOf, type Transport } from './transport';

export interface ApiRequest extends AxiosRequestConfig {
  idempotencyKey?: string;
  /** A field that the answer must have; `id` by default. */
  proof?: string;
}

export interface TokenKeeper {
  /** Throws while the keychain is locked, which does not mean signed out. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  onSessionOver(): void;
}

/** The API as one employee. Calls throw a `Refusal` or `ConnectionNeeded`. */
export class Api {
  private accessToken?: string;
  private refreshing?: Promise<void>;
  private closed = false;

  constructor(
    private readonly transport: Transport,
    private readonly keeper: TokenKeeper,
  ) {}

  async call<Body>({ proof = 'id', ...request }: ApiRequest): Promise<Body> {
    return bodyOf(await this.send(request), proof);
  }

  /** The bare reply, for one that is not JSON. A 401 gets one refresh and a second try. */
  async send({ idempotencyKey, ...request }: ApiRequest): Promise<AxiosResponse> {
    const sendWith = (token: string | undefined): Promise<AxiosResponse> => {
      if (this.closed) throw new ConnectionNeeded();
      const headers = {
        ...request.headers,
        Authorization: `Bearer ${token}`,
        'Idempotency-Key': idempotencyKey,
      };
      return this.transport({ ...request, headers });
    };

    const token = (this.accessToken ??= (await this.storedTokens()).accessToken);
    const reply = await sendWith(token);
    if (reply.status !== 401) return reply;
    if (this.accessToken === token) {
      this.refreshing ??= this.refresh().finally(() => (this.refreshing = undefined));
      await this.refreshing;
    }
    return sendWith(this.accessToken);
  }

  /** Takes the tokens of a new sign-in by the same person, and ends the earlier one. */
  async adopt(tokens: Tokens): Promise<void> {
    await this.refreshing?.catch(() => undefined);
    const earlier = await this.keeper.read();
    await this.keeper.write(tokens);
    this.accessToken = tokens.accessToken;
    if (earlier) revokeTokens(this.transport, earlier);
  }

  close(): void {
    this.closed = true;
  }

  private async refresh(): Promise<void> {
    const tokens = await refreshTokens(this.transport, await this.storedTokens());
    if (this.closed) throw new ConnectionNeeded();
    if (!tokens) return this.endSession();
    this.accessToken = tokens.accessToken;
    // If this write fails, the old refresh token still works: its successor is never used.
    await this.keeper.write(tokens).catch(() => undefined);
  }

  private async storedTokens(): Promise<Tokens> {
    return (await this.keeper.read()) ?? this.endSession();
  }

  private endSession(): never {
    if (!this.closed) this.keeper.onSessionOver();
    throw new ConnectionNeeded();
  }
}
