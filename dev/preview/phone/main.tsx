import { App } from '@goodspoke/mobile/src/App';
import { createAppRuntime } from '@goodspoke/mobile/src/store/runtime';
import { createRoot } from 'react-dom/client';
import { createBrowserDevice } from './browserDevice';
import { lockBrowserStorage } from './browserStorage';
import './phone.css';
import { PhoneSimulator } from './PhoneSimulator';

const rootElement = document.getElementById('root') as HTMLElement;
await lockBrowserStorage(() =>
  rootElement.append(
    'This phone is open in another tab. Close that tab, or use a private window for a second phone.',
  ),
);
const device = await createBrowserDevice();
const runtime = createAppRuntime(device);
createRoot(rootElement).render(<App runtime={runtime} />);
await runtime.launch;
window.simulator = new PhoneSimulator(device, runtime);
