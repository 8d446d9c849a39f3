import { DAY_MS, HOUR_MS, toUkMoment } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { TEST_LOGINS } from '../../protocol';
import type { PhoneSimulator } from '../phone/PhoneSimulator';
import { ActionButtons } from './ActionButtons';
import { DeviceSettingsForm } from './DeviceSettingsForm';
import { Inbox } from './Inbox';
import { RideControls } from './RideControls';

interface SimulatorPanelProps {
  simulator: PhoneSimulator;
  relaunchApp: () => Promise<void>;
}

export function SimulatorPanel({ simulator, relaunchApp }: SimulatorPanelProps): ReactNode {
  const { clock, notifier, permissions, sharedTexts } = simulator.device;
  const notifications = [
    ...notifier.notifications,
    ...(notifier.serviceText ? [notifier.serviceText] : []),
  ].reverse();
  return (
    <>
      <section>
        <h2>Test logins</h2>
        <ActionButtons
          actions={{
            'New rider': () => simulator.signIn(`new.${Date.now().toString(36)}@goodspoke.test`),
            Captain: () => simulator.signIn(TEST_LOGINS.captain),
            Organiser: () => simulator.signIn(TEST_LOGINS.organiser),
          }}
        />
        <p>Or sign in on the phone with any address and read the code in the inbox.</p>
      </section>
      <section className="scrolling">
        <h2>Inbox</h2>
        <Inbox simulator={simulator} />
      </section>
      <section>
        <h2>Rides</h2>
        <RideControls simulator={simulator} />
      </section>
      <section>
        <h2>Phone</h2>
        <DeviceSettingsForm simulator={simulator} />
        <ActionButtons
          actions={{
            'Leave and return': () => simulator.resumeApp(),
            'Kill and relaunch': relaunchApp,
          }}
        />
        {permissions.requests.length > 0 && <p>Last asked for: {permissions.requests.at(-1)}</p>}
        {sharedTexts.length > 0 && <p>Shared: {sharedTexts.at(-1)}</p>}
      </section>
      <section>
        <h2>Clock</h2>
        <p>{toUkMoment(clock.getTimeMs()).format('dddd D MMMM YYYY, HH:mm:ss z')}</p>
        <ActionButtons
          actions={{
            '+1 hour': () => simulator.advanceTime(HOUR_MS),
            '+1 day': () => simulator.advanceTime(DAY_MS),
            'Close this month': () => simulator.advancePastMonthClose(),
          }}
        />
      </section>
      <section className="scrolling">
        <h2>Notifications</h2>
        {notifications.length === 0 && <p>None delivered.</p>}
        {notifications.map(({ title, body }, index) => (
          <p key={index}>
            <strong>{title}</strong> {body}
          </p>
        ))}
      </section>
    </>
  );
}
