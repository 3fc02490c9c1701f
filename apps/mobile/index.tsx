import { registerRootComponent } from 'expo';

import { Root } from './Root';
import { createPhoneServices } from './src/services/createPhoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL when building the app.');

const services = createPhoneServices(apiUrl);

registerRootComponent(() => <Root services={services} />);
