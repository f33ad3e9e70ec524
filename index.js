import { registerRootComponent } from 'expo';
import App from './App';
import { registerBackgroundWork } from './includes/device/Background';
import { device } from './includes/device/Device';
import { loadFonts } from './includes/device/Fonts';
import { createEngine } from './includes/state/Engine';

const engine = createEngine(device);

loadFonts();
registerBackgroundWork(engine);
registerRootComponent(() => <App engine={engine} />);
