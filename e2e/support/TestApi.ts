import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { CreatePlaceRequest, CreateRouteRequest, Place, Route } from '@/shared/api';
import { CURATOR_EMAIL, fetchSignInMails, type SignInMail } from '../../dev/devMail';
import { getSeedClipPath } from './seedCatalog';

interface RequestOptions {
  /** The account that sends the request. Defaults to a guest. */
  email?: string;
  body?: object;
}

export function createEmail(): string {
  return `rider-${randomUUID().slice(0, 8)}@example.test`;
}

/** Creates and reads server data directly, without the app. */
export class TestApi {
  private readonly sessionTokens = new Map<string, string>();

  constructor(readonly url: string) {}

  /** Resolves to the JSON body. Rejects on an error status. */
  async sendRequest(method: string, path: string, { email, body }: RequestOptions = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = new Headers(isJson ? { 'Content-Type': 'application/json' } : {});
    if (email) headers.set('Authorization', `Bearer ${await this.getSessionToken(email)}`);
    const response = await fetch(this.url + path, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async findLatestMail(email: string): Promise<SignInMail | undefined> {
    return (await fetchSignInMails(this.url)).findLast((mail) => mail.email === email);
  }

  async requestSignInMail(email: string): Promise<SignInMail> {
    await this.sendRequest('POST', '/auth/magic', { body: { email, language: 'en' } });
    const mail = await this.findLatestMail(email);
    if (!mail) throw new Error(`No sign-in mail was sent to email=${email}`);
    return mail;
  }

  /** Takes the rules of `PUT /dev/faults`. They are cleared after each test. */
  async setFaults(rules: object[]): Promise<void> {
    await this.sendRequest('PUT', '/dev/faults', { body: { rules } });
  }

  /** Resolves to the media path. */
  async uploadMedia(email: string, filePath: string): Promise<string> {
    const body = new FormData();
    body.append('id', randomUUID());
    body.append('file', new Blob([readFileSync(filePath)]));
    return (await this.sendRequest('POST', '/media', { email, body })).path;
  }

  createPendingPlace(email: string, fields: Partial<CreatePlaceRequest>): Promise<Place> {
    const body = {
      id: randomUUID(),
      name: 'Wayside Chapel',
      category: 'monument',
      address: '',
      description: 'A small brick chapel beside the road.',
      language: 'en',
      isDuplicateConfirmed: true,
      ...fields,
    };
    return this.sendRequest('POST', '/places', { email, body });
  }

  /** The place has a clip unless `fields.audioPath` is null. It stays for the rest of the run. */
  async createPublishedPlace(fields: Partial<CreatePlaceRequest>): Promise<Place> {
    const email = CURATOR_EMAIL;
    const audioPath = await this.uploadMedia(email, getSeedClipPath('barbican'));
    const { id } = await this.createPendingPlace(email, { audioPath, ...fields });
    const body = { status: 'published' };
    return this.sendRequest('PATCH', `/places/${id}/review`, { email, body });
  }

  createRoute(email: string, fields: Partial<CreateRouteRequest>): Promise<Route> {
    const body = { id: randomUUID(), name: 'Sunday Loop', mode: 'walk', ...fields };
    return this.sendRequest('POST', '/routes', { email, body });
  }

  private async getSessionToken(email: string): Promise<string> {
    const storedToken = this.sessionTokens.get(email);
    if (storedToken) return storedToken;
    const { code } = await this.requestSignInMail(email);
    const session = await this.sendRequest('POST', '/auth/verify', { body: { email, code } });
    this.sessionTokens.set(email, session.sessionToken);
    return session.sessionToken;
  }
}
