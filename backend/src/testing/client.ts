import { randomUUID } from 'node:crypto';

import {
  pullReplySchema,
  pushReplySchema,
  sessionSchema,
  type FleetRemote,
  type Session,
} from '@truckload/core/sync';

export const PASSWORD = 'a long enough password';

export function newEmail(): string {
  return `planner-${randomUUID()}@example.com`;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** JSON where the reply says so, and otherwise its bytes. */
  body: any;
}

/** Calls a running server over HTTP, with one token or none. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  async call(method: string, path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...this.headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(String(bytes)) : bytes,
    };
  }

  /** The body of a call that must succeed. */
  async ok(method: string, path: string, body?: unknown): Promise<any> {
    const reply = await this.call(method, path, body);
    if (reply.status >= 300)
      throw Object.assign(new Error(`${path}: ${reply.status} ${reply.body.message}`), {
        status: reply.status,
      });
    return reply.body;
  }

  signUp(email = newEmail()): Promise<MemberClient> {
    return this.enter('/auth/signup', { email, password: PASSWORD, companyName: 'Heavy Haul' });
  }

  logIn(email: string, password = PASSWORD): Promise<MemberClient> {
    return this.enter('/auth/login', { email, password });
  }

  join(email: string, code: string, password = PASSWORD): Promise<MemberClient> {
    return this.enter('/auth/join', { email, code, password });
  }

  private async enter(path: string, body: unknown): Promise<MemberClient> {
    return new MemberClient(this.url, sessionSchema.parse(await this.ok('POST', path, body)));
  }
}

export class MemberClient extends Client implements FleetRemote {
  readonly email: string;

  constructor(
    url: string,
    readonly session: Session,
  ) {
    super(url, session.token);
    this.email = session.member.email;
  }

  pull: FleetRemote['pull'] = async (since, device) => {
    const query = new URLSearchParams({ ...(since && { since }), ...(device && { device }) });
    return pullReplySchema.parse(await this.ok('GET', `/fleet?${query}`));
  };

  push: FleetRemote['push'] = async (ops) => pushReplySchema.parse(await this.ok('POST', '/sync', ops));

  async isSignedIn(): Promise<boolean> {
    return (await this.call('GET', '/auth/session')).status !== 401;
  }

  async codeFor(email: string): Promise<string> {
    return (await this.ok('POST', '/company/members', { email })).code;
  }

  async addMember(email = newEmail()): Promise<MemberClient> {
    return this.join(email, await this.codeFor(email));
  }
}

export function logoForm(bytes: Uint8Array | string, name = 'logo.png'): FormData {
  const form = new FormData();
  form.set('logo', new Blob([Buffer.from(bytes)], { type: 'image/png' }), name);
  return form;
}
