import { FakeServer } from '../../support/FakeServer';
import { StorageError, TestDevice } from '../../support/TestDevice';
import { FaultyNetwork } from './FaultyNetwork';
import { BOOKING_OPERATIONS, CLIENT_OPERATIONS } from './operations';

const OPERATIONS = { ...CLIENT_OPERATIONS, ...BOOKING_OPERATIONS };

export function listVisibleRows({ view }) {
  const clients = view.listClients().map(({ id }) => view.getClient(id));
  const bookings = clients.flatMap(({ id }) => view.listHistory(id));
  return {
    clients,
    bookings,
    photos: bookings.flatMap(({ id }) => view.listPhotos(id)),
  };
}

export class Simulation {
  server = new FakeServer();
  network = new FaultyNetwork(this.server);
  devices = [];
  /** The edits and deletes whose save resolved. */
  edits = [];
  deletions = [];
  valueCount = 0;

  async runScenario({ clockSkews, pageSize, steps }) {
    this.server.salon.pageSize = pageSize;
    for (const skewMs of clockSkews)
      this.devices.push(await TestDevice.createSignedIn(this.server, skewMs));
    const [first] = this.devices;
    await first.addBooking(await first.addClient());
    await this.syncAllDevices();

    for (const step of steps) await this.runStep(step);
    await this.network.deliverDelayedCalls();
    await this.syncAllDevices();
  }

  async runStep({
    deviceIndex,
    elapsedMs,
    action,
    rowIndex,
    faults,
    writesUntilCrash,
  }) {
    const device = this.devices[deviceIndex];
    this.server.time += elapsedMs;
    if (!device.session) await device.signIn();
    device.interceptCall = this.network.createInterceptor(faults);
    device.remainingWrites = writesUntilCrash ?? Infinity;

    if (action === 'sync') await device.syncNow();
    else if (action === 'syncInBackground') void device.store.syncNow();
    else if (action === 'expireSession') await device.expireSession();
    else if (action === 'deliverDelayedCalls')
      await this.network.deliverDelayedCalls();
    else await this.runOperation(device, action, rowIndex);

    if (writesUntilCrash !== null) await device.launchApp();
  }

  async runOperation(device, name, rowIndex) {
    const { store } = device;
    const { clients, bookings } = listVisibleRows(store);
    const client = clients[rowIndex % clients.length];
    const booking = bookings[rowIndex % bookings.length];
    const needsBooking = name in BOOKING_OPERATIONS && !booking;
    let runnableName = needsBooking ? 'addBooking' : name;
    if (!client) runnableName = 'addClient';

    // Spies on the outbox to learn the id and timestamps that the edit was given.
    const { outbox } = store.view;
    let row;
    outbox.addEntry = (change) => {
      row = change.row;
      return Object.getPrototypeOf(outbox).addEntry.call(outbox, change);
    };

    try {
      const { edit, deletion } =
        (await OPERATIONS[runnableName]({
          device,
          store,
          client,
          booking,
          value: String(++this.valueCount),
        })) ?? {};
      if (edit) this.edits.push({ ...edit, row, device });
      if (deletion) this.deletions.push(deletion);
    } catch (error) {
      const isExpected =
        error instanceof StorageError ||
        error.message.includes('store is closed');
      if (!isExpected) throw error;
    }
  }

  /** Two passes: the first sends every outbox, and the second pulls the result. */
  async syncAllDevices() {
    for (const device of [...this.devices, ...this.devices]) {
      device.interceptCall = this.network.createInterceptor([]);
      await device.launchApp();
      if (device.session) await device.syncNow();
      if (!device.session) await device.signIn();
      for (const { id } of device.store.view.outbox.listPending())
        await device.store.photos.retryUpload(id);
      await device.syncNow();
    }
  }
}
