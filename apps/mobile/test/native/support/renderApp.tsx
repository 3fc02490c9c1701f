import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { generateSalon } from '../../../../../packages/shared/dev/sampleSalon';
import { createFakeBackend } from '../../../dev/fake/createFakeBackend';
import { SessionManager } from '../../../src/offline/SessionManager';
import { ServicesContext } from '../../../src/providers/services';
import { createPhoneServices } from '../../../src/services/createPhoneServices';
import { readImageFile } from './imageFiles';

/** Renders the signed-in app with the phone's services and a fake backend holding one client and booking. */
export async function renderApp(getInitialUrl = (_rows) => '/') {
  await AsyncStorage.clear();
  const phoneServices = createPhoneServices('https://api.example.test');
  const backend = createFakeBackend({
    ...phoneServices,
    readImage: async (uri) => ({
      ...readImageFile(uri),
      bytes: new Uint8Array(1),
    }),
  });
  const services = { ...phoneServices, backend, openSettings: jest.fn() };

  const grant = backend.accounts.createAccount({
    email: 'hana@example.test',
    password: 'correct horse',
    locale: 'en',
  });
  const salon = backend.accounts.getSalon(grant.token);
  const { clients, bookings } = generateSalon(
    grant.userId,
    { clientCount: 1, bookingCount: 1 },
    1,
    Date.now() - 1000,
  );
  const client = salon.putClient({
    ...clients[0],
    name: '佐藤 花',
    kana: 'サトウ ハナ',
    phone: '090-0123-5678',
  });
  const booking = salon.putBooking({
    ...bookings[0],
    startAt: new Date().toISOString(),
  });

  const manager = new SessionManager(services);
  await manager.startSession(grant, 'hana@example.test');
  await manager.state.session.store.syncNow();

  const wrapper = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  renderRouter(join(__dirname, '../../../app'), {
    initialUrl: getInitialUrl({ client, booking }),
    wrapper,
  });
  return { salon, services, booking, store: manager.state.session.store };
}

export async function pressButton(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}
