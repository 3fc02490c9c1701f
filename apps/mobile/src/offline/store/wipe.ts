import type { Services } from '../../services/Services';
import { getUserKeys } from './keys';
import { deletePhotoDirectory } from './PhotoStore';
import { RecordStore } from './RecordStore';

/** `replica` keeps the outbox and pending photos; `all` keeps nothing. */
export type WipeScope = 'replica' | 'all';

export async function wipeUser(
  services: Services,
  userId: string,
  scope: WipeScope,
): Promise<void> {
  const records = new RecordStore(services.storage);
  await deletePhotoDirectory(services, userId, 'thumb');
  await deletePhotoDirectory(services, userId, 'full');
  if (scope === 'all') await deletePhotoDirectory(services, userId, 'pending');
  await records.removeRecords(
    await records.listKeys(getUserKeys(userId)[scope]),
  );
}
