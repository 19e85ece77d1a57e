import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import axios, { type AxiosInstance } from 'axios';
import { SERVER_DIRECTORY } from '../../dev/serverProcess';
import type { Find, Fleet, Schemas, User } from '../../src/services/apiTypes';
import type { Account } from '../../src/store/slices/session';

const ANTIBES_MARKET = { lat: 43.581, lng: 7.1279 };

interface FindOptions extends Partial<Schemas['CreateFindRequest']> {
  /** Names of sample images, such as `lemons`, or the contents of image files. */
  photos?: (string | Buffer)[];
}

function readSampleImage(name: string) {
  return readFile(path.join(SERVER_DIRECTORY, 'dev/sample-images', `${name}.jpg`));
}

/** A signed-in user who acts through the real API, as from another phone. */
export class Chef {
  readonly token: string;
  user: User;
  /** Rejects on an error status, unless the request passes `validateStatus: null`. */
  readonly http: AxiosInstance;

  constructor(apiUrl: string, { token, user }: Account) {
    this.token = token;
    this.user = user;
    const headers = { Authorization: `Bearer ${token}` };
    this.http = axios.create({ baseURL: apiUrl, headers, proxy: false });
  }

  async createFleet(name = 'North Star') {
    const { data: fleet } = await this.http.post<Fleet>('/fleets', { name });
    this.user = { ...this.user, fleetId: fleet.id };
    return fleet;
  }

  async joinFleetOf(owner: Chef) {
    const { id, inviteCode } = await owner.getFleet();
    await this.http.post('/fleets/join', { inviteCode });
    this.user = { ...this.user, fleetId: id };
  }

  async getFleet() {
    return (await this.http.get<Fleet>(`/fleets/${this.user.fleetId}`)).data;
  }

  /** Creates a published find: by default Menton lemons at the market in Antibes. */
  async createFind({ photos = [], ...fields }: FindOptions = {}) {
    const uploads = photos.map(photo => ({ id: randomUUID(), photo }));
    const { data: find } = await this.http.post<Find>('/finds', {
      id: randomUUID(),
      fleetId: this.user.fleetId,
      ingredient: 'Menton lemons',
      category: 'produce',
      ...ANTIBES_MARKET,
      // The server replaces the declared size with the measured one.
      media: uploads.map(({ id }) => ({ id, kind: 'photo', width: 0, height: 0 })),
      ...fields,
    });
    for (const { id, photo } of uploads) {
      await this.uploadMedia(id, typeof photo === 'string' ? await readSampleImage(photo) : photo);
    }
    return this.getFind(find.id);
  }

  async uploadMedia(mediaId: string, content: Buffer) {
    const { data } = await this.http.post(`/media/${mediaId}/upload`, { byteSize: content.length });
    await this.http.patch(data.uploadUrl, content, {
      headers: {
        'Tus-Resumable': '1.0.0',
        'Upload-Offset': '0',
        'Content-Type': 'application/offset+octet-stream',
      },
    });
    await this.http.post(`/media/${mediaId}/complete`);
  }

  async getFind(findId: string) {
    return (await this.http.get<Find>(`/finds/${findId}`)).data;
  }

  /** Returns the first page of the fleet's change feed. */
  async listFinds() {
    const url = `/fleets/${this.user.fleetId}/changes`;
    return (await this.http.get<Schemas['ChangePage']>(url)).data.finds;
  }

  async confirmVisit(find: Find, fields: Partial<Schemas['CreateVisitRequest']> = {}) {
    const visit = { id: randomUUID(), visitedAt: new Date().toISOString(), ...fields };
    return (await this.http.post<Find>(`/finds/${find.id}/visits`, visit)).data;
  }
}
