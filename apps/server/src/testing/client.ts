import { randomUUID } from 'node:crypto';
import type { ProfileInput, Tokens } from '@ruya/core';

export interface Reply {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests look into replies freely
  body: any;
}

export const PASSWORD = 'ay ışığında deniz';
export const PROFILE: ProfileInput = {
  displayName: 'Deneme',
  birthDate: '1995-03-05',
  gender: 'female',
  notifyDaily: false,
  dataConsent: true,
};
export const DREAM = 'Kıyıda annemle bir anahtar arıyordum. Deniz sakindi ama ben çok telaşlıydım.';

export const newEmail = (): string => `${randomUUID()}@example.test`;

/** Calls the API over real HTTP, as one user or as nobody. */
export class Client {
  constructor(
    private readonly baseUrl: () => string,
    public tokens?: Tokens,
    readonly email = '',
  ) {}

  /** A string body is sent as it is. */
  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const response = await fetch(`${this.baseUrl()}/api${path}`, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` }),
        ...headers,
      },
      body: body === undefined || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  get = (path: string): Promise<Reply> => this.send('GET', path);
  post = (path: string, body?: unknown): Promise<Reply> => this.send('POST', path, body);
  put = (path: string, body: unknown): Promise<Reply> => this.send('PUT', path, body);
  delete = (path: string): Promise<Reply> => this.send('DELETE', path);

  as(tokens: Tokens, email = this.email): Client {
    return new Client(this.baseUrl, tokens, email);
  }

  /** A new user with a profile. */
  async signUp(profile: Partial<ProfileInput> = {}): Promise<Client> {
    const email = newEmail();
    const user = this.as((await this.post('/auth/sign-up', { email, password: PASSWORD })).body, email);
    const saved = await user.put('/me', { ...PROFILE, ...profile });
    if (saved.status !== 200) throw new Error(`No profile: ${JSON.stringify(saved.body)}`);
    return user;
  }

  /** Needed after the clock has moved past the access token's life. */
  async refresh(): Promise<void> {
    const { body } = await this.post('/auth/refresh', { refreshToken: this.tokens?.refreshToken });
    this.tokens = { ...this.tokens, ...body };
  }

  sendDream(fields: object = {}): Promise<Reply> {
    return this.post('/dreams', { id: randomUUID(), text: DREAM, dreamDate: '2026-01-05', ...fields });
  }

  /** The record at `path`, once it is no longer pending. */
  async settled(path: string): Promise<Reply['body']> {
    for (;;) {
      const { body } = await this.get(`${path}?wait=true`);
      if (body.status !== 'pending') return body;
    }
  }

  /** Sends a dream and waits for its reading. */
  async dream(fields: object = {}): Promise<Reply['body']> {
    return this.settled(`/dreams/${(await this.sendDream(fields)).body.id}`);
  }
}
