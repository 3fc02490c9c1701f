import fc from 'fast-check';

import { FAULTS } from './FaultyNetwork';
import { BOOKING_OPERATIONS, CLIENT_OPERATIONS } from './operations';
import { listVisibleRows, Simulation } from './Simulation';

const DAY_MS = 24 * 3_600_000;

const step = fc.record({
  deviceIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 1, 1000, 200_000),
  action: fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(
        ...Object.keys({ ...CLIENT_OPERATIONS, ...BOOKING_OPERATIONS }),
        'attachPhoto',
      ),
    },
    {
      weight: 4,
      arbitrary: fc.constantFrom('sync', 'sync', 'syncInBackground'),
    },
    {
      weight: 1,
      arbitrary: fc.constantFrom('expireSession', 'deliverDelayedCalls'),
    },
  ),
  rowIndex: fc.nat(11),
  faults: fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), {
    maxLength: 4,
  }),
  writesUntilCrash: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.nat(10) },
  ),
});

const scenario = fc.record({
  clockSkews: fc.array(fc.integer({ min: -DAY_MS, max: DAY_MS }), {
    minLength: 3,
    maxLength: 3,
  }),
  pageSize: fc.constantFrom(1000, 1, 3),
  steps: fc.array(step, { maxLength: 120, size: 'max' }),
});

function assertInvariant(checkSimulation) {
  return fc.assert(
    fc.asyncProperty(scenario, async (parameters) => {
      const simulation = new Simulation();
      await simulation.runScenario(parameters);
      checkSimulation(simulation);
    }),
    { seed: 20270108, numRuns: Number(process.env.SIMULATION_RUNS ?? 200) },
  );
}

const indexById = (rows) =>
  Object.fromEntries(rows.map((row) => [row.id, row]));

function classifyFieldEdit(
  { server, network },
  { type, field, value, row, device },
) {
  const editedAt = row.changedAt[field];
  const stored = server.salon.rows[type].get(row.id);
  if (stored?.[field] === value) return 'kept';
  if (
    stored?.changedAt[field] >= editedAt ||
    network.deleteTimes.get(row.id) >= editedAt
  )
    return 'superseded';
  return device.store.failedChanges
    .listEntries()
    .some((entry) => entry.row?.[field] === value)
    ? 'reported'
    : 'lost';
}

function classifyPhotoEdit(
  { server, network, deletions },
  { value, row, device },
) {
  if (server.listPhotoContents().includes(value)) return 'kept';
  const isReported = device.store.failedChanges
    .listEntries()
    .some((entry) => entry.row?.id === row.id);
  if (isReported)
    return [...device.files.values()].includes(value) ? 'reported' : 'lost';

  const deletedParentIds = deletions
    .filter(({ photoIds }) => photoIds.includes(row.id))
    .map(({ id }) => id);
  const isDeleted = [row.id, row.bookingId, ...deletedParentIds].some(
    (id) => network.deleteTimes.get(id) >= row.updatedAt,
  );
  return isDeleted || network.photoTimes.get(row.bookingId) > row.updatedAt
    ? 'superseded'
    : 'lost';
}

test('every device converges to the server’s rows', () =>
  assertInvariant(({ server, devices }) => {
    const expected = ['client', 'booking', 'photo'].map((type) =>
      indexById(server.listRows(type)),
    );
    for (const { store } of devices) {
      expect(store.sync.getStatus().pendingCount).toBe(0);
      expect(Object.values(listVisibleRows(store)).map(indexById)).toEqual(
        expected,
      );
    }
  }));

test('no accepted delete is undone', () =>
  assertInvariant(({ server, network }) => {
    const rows = ['client', 'booking', 'photo'].flatMap(server.listRows);
    expect(rows.filter(({ id }) => network.deleteTimes.has(id))).toEqual([]);
  }));

test('every edit is kept, superseded by a newer change, or reported', () =>
  assertInvariant((simulation) => {
    const classifyEdit = (edit) =>
      (edit.type === 'photo' ? classifyPhotoEdit : classifyFieldEdit)(
        simulation,
        edit,
      );
    expect(
      simulation.edits
        .filter((edit) => classifyEdit(edit) === 'lost')
        .map(({ row }) => row),
    ).toEqual([]);
  }));
