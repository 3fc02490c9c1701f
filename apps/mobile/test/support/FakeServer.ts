import { createFakeBackend } from '../../dev/fake/createFakeBackend';

export const CREDENTIALS = {
  email: 'hana@example.test',
  password: 'correct horse',
};

/** The fake backend with one account, a manual clock and sequential ids. */
export class FakeServer {
  time = Date.UTC(2027, 0, 7);
  idCount = 0;
  generateId = () =>
    `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`;

  backend = createFakeBackend({
    generateId: this.generateId,
    now: () => this.time,
    deliverCode: () => undefined,
    readImage: async (uri) => ({
      bytes: Buffer.from(uri),
      width: 4,
      height: 3,
    }),
  });

  grant = this.createAccount(CREDENTIALS);
  salon = this.backend.accounts.getSalon(this.grant.token);

  createAccount(credentials) {
    return this.backend.accounts.createAccount({
      ...credentials,
      locale: 'en',
    });
  }

  listRows = (type) => [...this.salon.rows[type].values()];
  readFile = (fileId) =>
    Buffer.from(this.salon.files.get(fileId).bytes).toString();
  listPhotoContents = () =>
    this.listRows('photo').map(({ fileId }) => this.readFile(fileId));
}
