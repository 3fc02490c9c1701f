// Each operation edits one device. `value` is unique, so the edit can be traced afterwards.
// An operation returns the edit that must not be lost, or the delete that it requested.

const listPhotoIds = (view, bookings) =>
  bookings.flatMap(({ id }) => view.listPhotos(id)).map(({ id }) => id);

async function changeClientField(field, { store, client, value }) {
  await store.rows.changeClient(client, { [field]: value });
  return { edit: { type: 'client', field, value } };
}

async function changeBookingField(field, { store, booking, value }) {
  await store.rows.changeBooking(booking, { [field]: value });
  return { edit: { type: 'booking', field, value } };
}

export const CLIENT_OPERATIONS = {
  async addClient({ device, value }) {
    await device.addClient({ memo: value });
    return { edit: { type: 'client', field: 'memo', value } };
  },
  changeMemo: (context) => changeClientField('memo', context),
  changePhone: (context) => changeClientField('phone', context),
  async deleteClient({ store, client }) {
    const photoIds = listPhotoIds(
      store.view,
      store.view.listHistory(client.id),
    );
    await store.rows.deleteClient(client);
    return { deletion: { id: client.id, photoIds } };
  },
  async addBooking({ device, client, value }) {
    await device.addBooking(client, { note: value });
    return { edit: { type: 'booking', field: 'note', value } };
  },
};

export const BOOKING_OPERATIONS = {
  changeMenu: (context) => changeBookingField('menu', context),
  changeNote: (context) => changeBookingField('note', context),
  reassignBooking: ({ store, booking, client }) =>
    store.rows.changeBooking(booking, { clientId: client.id }),
  async deleteBooking({ store, booking }) {
    const photoIds = listPhotoIds(store.view, [booking]);
    await store.rows.deleteBooking(booking);
    return { deletion: { id: booking.id, photoIds } };
  },
  async attachPhoto({ device, booking, value }) {
    await device.attachPhoto(booking, value);
    return { edit: { type: 'photo', value } };
  },
  removePhoto: ({ device, booking }) => device.removePhoto(booking),
};
