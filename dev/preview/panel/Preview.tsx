import { type ReactNode, useEffect, useReducer, useRef } from 'react';
import { SimulatorPanel } from './SimulatorPanel';

const POLL_INTERVAL_MS = 300;

/** The app runs in an iframe, so that its window size and its dialogs match the phone frame. */
export function Preview(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timerId = setInterval(renderAgain, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  const phoneWindow = frameRef.current?.contentWindow;
  const simulator = phoneWindow?.simulator;

  async function relaunchApp(): Promise<void> {
    await Promise.all([simulator?.device.saveDatabase(), simulator?.device.synchronizeClock()]);
    phoneWindow?.location.reload();
  }

  return (
    <>
      <iframe ref={frameRef} title="Phone" src="phone.html" />
      <div className="panel">
        <h1>Goodspoke simulator</h1>
        {simulator ? (
          <SimulatorPanel simulator={simulator} relaunchApp={relaunchApp} />
        ) : (
          <p>Starting the app…</p>
        )}
      </div>
    </>
  );
}
