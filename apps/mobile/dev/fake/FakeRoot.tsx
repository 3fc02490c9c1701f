import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { Switch, Text } from 'react-native';
import { SafeAreaView, SafeAreaProvider } from 'react-native-safe-area-context';

import { DEMO_LOGIN } from '../../../../packages/shared/dev/demoLogin';
import { generateDemoSalon } from '../../../../packages/shared/dev/sampleSalon';
import { Root } from '../../Root';
import { Row } from '../../src/components/Row';
import type { Services } from '../../src/services/Services';
import { spacing } from '../../src/theme';
import { createFakeBackend, type FakeBackend } from './createFakeBackend';
import type { FakeImage } from './FakeSalon';
import { createMemoryStores } from './createMemoryStores';

async function readImage(uri: string): Promise<FakeImage> {
  const { width, height } = await Image.loadAsync(uri);
  return {
    width,
    height,
    bytes: new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  };
}

function withFakeBackend(
  services: Services,
  showCode: (code: string) => void,
): Services & { backend: FakeBackend } {
  const backend = createFakeBackend({
    ...services,
    readImage,
    deliverCode: (_email, code) => showCode(code),
  });
  const { token, userId } = backend.accounts.createAccount({
    ...DEMO_LOGIN,
    locale: 'ja',
  });
  const salon = backend.accounts.getSalon(token);
  const { clients, bookings } = generateDemoSalon(userId);
  for (const client of clients) salon.putClient(client);
  for (const booking of bookings) salon.putBooking(booking);

  // The local store is also in memory, so a reload resets both sides.
  return { ...services, ...createMemoryStores(), backend };
}

// Re-rendering ExpoRoot resets navigation.
const MemoizedRoot = memo(Root);

type Props = { services: Services };

/** Renders the app on the fake backend, with a toolbar that shows codes and forces failures. */
export function FakeRoot({ services }: Props): ReactNode {
  const [code, setCode] = useState('none');
  const [isFailing, setFailing] = useState(false);
  const [fakeServices] = useState(() => withFakeBackend(services, setCode));

  const toggleFailure = (fails: boolean): void => {
    fakeServices.backend.forceFailure(fails ? 'no_connection' : null);
    setFailing(fails);
  };

  return (
    <SafeAreaProvider>
      <MemoizedRoot services={fakeServices} />
      <SafeAreaView edges={['bottom']}>
        <Row style={{ padding: spacing.xs }}>
          <Switch
            aria-label="Fail every call"
            value={isFailing}
            onValueChange={toggleFailure}
          />
          <Text selectable>Fail every call · Last code: {code}</Text>
        </Row>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
