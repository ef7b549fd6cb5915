import { registerRootComponent } from 'expo';
import { App } from './App';
import { phoneServices } from './src/services/phoneServices';

registerRootComponent(() => <App services={phoneServices} />);
