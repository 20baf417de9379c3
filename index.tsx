// `expo` is imported first: it installs the TextDecoder that MessagePack needs when it loads.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/AppRoot';
import { createNativeServices } from '@/services/native/createNativeServices';

void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
