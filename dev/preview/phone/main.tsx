import { App } from '@goodspoke/mobile/src/App';
import { createAppRuntime } from '@goodspoke/mobile/src/store/runtime';
import { createRoot } from 'react-dom/client';
import { createBrowserDevice } from './browserDevice';
import './phone.css';
import { PhoneSimulator } from './PhoneSimulator';

const device = await createBrowserDevice();
const runtime = createAppRuntime(device);
createRoot(document.getElementById('root') as HTMLElement).render(<App runtime={runtime} />);
await runtime.launch;
window.simulator = new PhoneSimulator(device, runtime);
