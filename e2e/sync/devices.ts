import { randomUUID } from 'node:crypto';
import axios, { type AxiosAdapter } from 'axios';
import type { Client } from '../../apps/api/test/client';
import { createHttp } from '../../apps/mobile/lib/http';
import { Device } from '../../apps/mobile/store/device/device';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const YEAR_2025 = {
  title: 'Year 2025',
  periodStart: '2025-01-01',
  periodEnd: '2025-12-31',
  scopeMode: '123',
} as const;

/** Electricity at a made-up 0.5 kg per kWh. */
export const kwh = (quantity: string, fields = {}) =>
  ({
    factorId: 'electricity',
    quantity,
    unit: 'kWh',
    ownFactor: { kgCO2ePerBaseUnit: '0.5', source: 'Made up for the test' },
    ...fields,
  }) as const;

const bytesOf = (rows: Iterable<[string, string]>) =>
  [...rows].reduce((total, [key, value]) => total + Buffer.byteLength(key + value), 0);

/** AsyncStorage in memory, with Android's two limits and a power cord. */
class MemoryStorage {
  rows = new Map<string, string>();
  capacityBytes = Infinity;
  bytesWritten = 0;
  /** After this many more operations, writes vanish as if the app had been killed. */
  writesUntilCrash = Infinity;

  get bytesUsed() {
    return bytesOf(this.rows);
  }

  getItem = async (key: string) => this.rows.get(key) ?? null;
  setItem = (key: string, value: string) => this.multiSet([[key, value]]);
  getAllKeys = async () => [...this.rows.keys()];
  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => {
      if (Buffer.byteLength(this.rows.get(key) ?? '') > 2_000_000) throw new Error('Row too big for a CursorWindow');
      return [key, this.rows.get(key) ?? null];
    });
  multiSet = async (rows: [string, string][]) => {
    if (this.capacityBytes < Infinity && bytesOf(new Map([...this.rows, ...rows])) > this.capacityBytes) {
      throw new Error('database or disk is full');
    }
    this.bytesWritten += bytesOf(rows);
    for (const [key, value] of rows) if (this.writesUntilCrash-- > 0) this.rows.set(key, value);
  };
  multiRemove = async (keys: readonly string[]) => {
    for (const key of keys) if (this.writesUntilCrash-- > 0) this.rows.delete(key);
  };
}

export const deliver: AxiosAdapter = axios.getAdapter('http');
export const noSignal: AxiosAdapter = () => Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));

/** The app's real store for one person, talking to the real API through `link`. */
export class Phone {
  device!: Device;
  link = deliver;
  skewMs = 0;
  storage = new MemoryStorage();
  newId: () => string = randomUUID;

  constructor(
    readonly person: Pick<Client, 'url' | 'token'>,
    readonly me: Parameters<Device['setMember']>[0],
  ) {}

  /** Signs in, and fetches what the organization has. */
  static async of(person: Client, settings: Partial<Phone> = {}) {
    const phone = Object.assign(new Phone(person, await person.ok('GET', '/me')), settings);
    await phone.restart();
    await phone.device.refresh();
    return phone;
  }

  get editor() {
    return this.device.editor;
  }

  get snapshot() {
    return this.device.workspace.snapshot;
  }

  inventory(id: string) {
    return this.snapshot.inventories[id]!;
  }

  quantities(id: string) {
    return this.inventory(id).entries.map((entry) => entry.quantity);
  }

  type(id: string, entryId: string, quantity: string) {
    return this.editor.updateEntries(id, [{ entryId, patch: { quantity } }]);
  }

  async sync() {
    await this.device.push();
    await this.device.refresh();
  }

  /** Forgets all that is not on the disk. */
  async restart() {
    this.device?.close();
    await this.device?.disk.idle();
    this.storage.writesUntilCrash = Infinity;
    const http = createHttp({
      baseURL: `${this.person.url}/api/v1`,
      headers: { Authorization: `Bearer ${this.person.token}` },
      adapter: (request) => this.link(request),
    });
    const { storage, newId, me: member } = this;
    this.device = await Device.open({ storage, http, newId, member, nowMs: () => Date.now() + this.skewMs });
  }
}
