import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from './src/providers/services';
import type { Services } from './src/services/Services';

const routes = require.context('./app');

type Props = { services: Services };

export function Root({ services }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
