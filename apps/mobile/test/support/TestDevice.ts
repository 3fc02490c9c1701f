import { NO_BIRTHDAY, toInstant } from '@tsuyanote/shared';

import { createMemoryStores } from '../../dev/fake/createMemoryStores';
import { BackendError } from '../../src/api/BackendError';
import { SessionManager } from '../../src/offline/SessionManager';
import { createMemoryFiles } from './createMemoryFiles';
import { CREDENTIALS } from './FakeServer';

export class StorageError extends Error {}

/** Runs the real offline layer on in-memory storage, with injectable storage and network faults. */
export class TestDevice {
  values = new Map();
  files = new Map();
  /** Once this reaches 0, every write throws, as on a full disk or after a crash. */
  remainingWrites = Infinity;
  /** Every session call passes through this. */
  interceptCall = (_name, send, _args) => send();
  launchCount = 0;

  constructor(server, clockSkewMs = 0) {
    this.server = server;
    this.clockSkewMs = clockSkewMs;
  }

  static async createSignedIn(server, clockSkewMs = 0) {
    const device = new TestDevice(server, clockSkewMs);
    await device.launchApp();
    await device.signIn();
    return device;
  }

  get session() {
    return this.manager.state.session;
  }

  get store() {
    return this.session.store;
  }

  /** Starts a new app process. The previous one can no longer write or send. */
  async launchApp() {
    const launchId = ++this.launchCount;
    this.remainingWrites = Infinity;
    this.manager = new SessionManager(
      this.createServices(() => launchId === this.launchCount),
    );
    await this.manager.restoreSession();
  }

  createServices(isRunning) {
    const { server } = this;
    let clockOffsetMs = null;
    const beforeWrite = () => {
      if (!isRunning() || this.remainingWrites-- <= 0) throw new StorageError();
    };
    const wrapCall =
      (name, call) =>
      async (...args) => {
        if (!isRunning()) throw new BackendError('no_connection');
        const result = await this.interceptCall(
          name,
          () => call(...args),
          args,
        );
        clockOffsetMs = -this.clockSkewMs;
        return result;
      };

    return {
      ...createMemoryStores(this.values, beforeWrite),
      documentFiles: createMemoryFiles(this.files, beforeWrite),
      cachedFiles: createMemoryFiles(this.files, beforeWrite),
      generateId: server.generateId,
      now: () => server.time + this.clockSkewMs,
      backend: {
        ...server.backend,
        getClockOffsetMs: () => clockOffsetMs,
        withToken: (token) =>
          Object.fromEntries(
            Object.entries(server.backend.withToken(token)).map(
              ([name, call]) => [name, wrapCall(name, call)],
            ),
          ),
      },
    };
  }

  async signIn(credentials = CREDENTIALS) {
    const grant = await this.server.backend.signIn(credentials);
    this.token = grant.token;
    await this.manager.startSession(grant, credentials.email);
    await this.syncNow();
  }

  async syncNow() {
    await this.store.syncNow();
    // A 401 ends the session in the background.
    await new Promise(setImmediate);
  }

  async expireSession() {
    this.server.backend.accounts.revokeToken(this.token);
    await this.syncNow();
  }

  failCalls(callName, code, details = {}) {
    this.interceptCall = (name, send) =>
      name === callName
        ? Promise.reject(new BackendError(code, details))
        : send();
  }

  restoreNetwork() {
    this.interceptCall = (_name, send) => send();
  }

  async addClient(fields = {}) {
    const { rows, view } = this.store;
    const id = this.server.generateId();
    await rows.addClient(id, {
      name: '佐藤 花',
      kana: 'サトウ ハナ',
      phone: '',
      memo: '',
      ...NO_BIRTHDAY,
      ...fields,
    });
    return view.getClient(id);
  }

  async addBooking(client, fields = {}) {
    const { rows, view } = this.store;
    const id = this.server.generateId();
    await rows.addBooking(id, {
      clientId: client.id,
      startAt: toInstant(this.server.time),
      durationMin: 90,
      menu: '',
      priceYen: null,
      note: '',
      status: 'booked',
      ...fields,
    });
    return view.getBooking(id);
  }

  editClient = ({ id }, fields) =>
    this.store.rows.changeClient(this.store.view.getClient(id), fields);
  attachPhoto = ({ id }, uri) =>
    this.store.photos.attachPhoto(
      { bookingId: id, kind: 'result' },
      { uri, width: 4, height: 3 },
    );
  removePhoto = ({ id }) =>
    this.store.photos.clearSlot({ bookingId: id, kind: 'result' });
  getPhoto = ({ id }) => this.store.view.getPhoto(id, 'result');
}
