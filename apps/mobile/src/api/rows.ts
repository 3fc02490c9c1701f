import type { RowCalls } from './Backend';
import type { Transport } from './Transport';

export function createRowCalls(transport: Transport, token: string): RowCalls {
  const putJson = <Row>(url: string, data: object): Promise<Row> =>
    transport.requestJson({ method: 'PUT', url, data }, token);

  return {
    pull: (since) =>
      transport.requestJson({ url: '/sync', params: { since } }, token),
    putClient: (row) => putJson(`/clients/${row.id}`, row),
    putBooking: (row) => putJson(`/bookings/${row.id}`, row),
    putPhoto: (row) => putJson(`/photos/${row.id}`, row),
    putProfile: (preferences) => putJson('/profile', preferences),
    deleteRow: ({ type, id }, at) =>
      transport.requestJson(
        { method: 'DELETE', url: `/${type}s/${id}`, params: { at } },
        token,
      ),
  };
}
