import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { createPhoneServices } from '@/services/phone-services';

const services = createPhoneServices();

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
