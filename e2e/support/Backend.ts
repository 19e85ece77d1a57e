import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import type { InboxMessage } from '../../dev/preview/controlApi';
import type { BackendUrls } from '../../dev/preview/gateway';
import type { AiStandInMode } from '../../server/dev/ai-stand-in/modes';
import type { Account } from '../../src/store/slices/session';
import { Chef } from './Chef';

export function createEmailAddress() {
  return `chef-${randomBytes(3).toString('hex')}@example.com`;
}

/** This worker's server and stand-ins. */
export class Backend {
  private readonly apiUrl: string;
  private readonly control: AxiosInstance;

  constructor({ apiUrl, controlUrl }: BackendUrls) {
    this.apiUrl = apiUrl;
    this.control = axios.create({ baseURL: controlUrl, proxy: false });
  }

  /** Signs up a chef who has no fleet. */
  async createChef(displayName = 'Noa Test') {
    const request = { provider: 'google', email: createEmailAddress(), displayName };
    const { data: credential } = await this.control.post('/credentials', request);
    const url = `${this.apiUrl}/auth/social-sessions`;
    const { data: account } = await axios.post<Account>(url, credential, { proxy: false });
    return new Chef(this.apiUrl, account);
  }

  async createSeededFleet() {
    const { data: accounts } = await this.control.post<Account[]>('/seeded-fleets');
    const [alex, bea, carlos, dara, elif] = accounts.map(account => new Chef(this.apiUrl, account));
    return { alex, bea, carlos, dara, elif };
  }

  /** Returns the messages to `address`, newest first. */
  async listMail(address: string) {
    const { data: messages } = await this.control.get<InboxMessage[]>('/inbox');
    return messages.filter(message => message.to === address);
  }

  /** Waits until `address` has `messageCount` messages, and returns the code in the newest. */
  async readSignInCode(address: string, messageCount = 1) {
    await expect.poll(() => this.listMail(address)).toHaveLength(messageCount);
    const [message] = await this.listMail(address);
    return message.subject.replaceAll(/\D/g, '');
  }

  async setAiMode(mode: AiStandInMode) {
    await this.control.put('/ai', { mode });
  }

  /** Returns the requests that the AI stand-in has received during this test, oldest first. */
  async listAiRequests() {
    return (await this.control.get('/ai/requests')).data;
  }

  async resetAi() {
    await Promise.all([this.setAiMode('normal'), this.control.delete('/ai/requests')]);
  }
}
