import {useEffect, useState} from 'react';
import type {NotificationPermission} from '../../../src/shared/platform';
import {TEST_API_TOKEN, TEST_LOGIN} from '../../server/testLogins';
import {requestReset} from '../platform/browserStorage';
import type {PreviewControls} from '../previewControls';
import {useSchedulerState} from './useSchedulerState';

interface PanelProps {
  controls: PreviewControls;
}

const VISIBLE_ALERT_COUNT = 6;

const CLOCK_REFRESH_MS = 250;

function formatTimestamp({platform}: PreviewControls, timestamp: number): string {
  const {languageTag, timeZone} = platform.regionalSettingsProvider.getRegionalSettings();
  return new Date(timestamp).toLocaleString(languageTag, {
    timeZone,
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
}

function ClockRow({controls}: PanelProps) {
  const [time, setTime] = useState('');
  useEffect(() => {
    const timerId = setInterval(
      () => setTime(formatTimestamp(controls, controls.platform.clock.getTimestamp())),
      CLOCK_REFRESH_MS,
    );
    return () => clearInterval(timerId);
  }, [controls]);

  return (
    <div className="row">
      Clock <time>{time}</time>
    </div>
  );
}

function DataSection({controls}: PanelProps) {
  const [isBusy, setIsBusy] = useState(false);

  function loadSampleData() {
    setIsBusy(true);
    void controls.loadSampleData().finally(() => setIsBusy(false));
  }

  return (
    <section>
      <h2>Data</h2>
      <div className="button-row">
        <button className="primary" disabled={isBusy} onClick={loadSampleData}>
          Load sample data
        </button>
        <button onClick={requestReset}>Reset</button>
      </div>
    </section>
  );
}

function PhoneSection({controls}: PanelProps) {
  const {systemStatus} = useSchedulerState(controls.platform.notificationScheduler);

  return (
    <section>
      <h2>Phone</h2>
      <ClockRow controls={controls} />
      <label>
        Airplane mode
        <input
          type="checkbox"
          defaultChecked={controls.airplaneMode.isEnabled()}
          onChange={event => controls.airplaneMode.setEnabled(event.target.checked)}
        />
      </label>
      <label>
        Large text
        <input
          type="checkbox"
          onChange={event => controls.setFontScale(event.target.checked ? 2 : 1)}
        />
      </label>
      <label>
        On-screen keyboard
        <input
          type="checkbox"
          onChange={event => controls.keyboard.setEnabled(event.target.checked)}
        />
      </label>
      <label>
        Notifications
        <select
          value={systemStatus.permission}
          onChange={event =>
            controls.changeNotificationSettings({
              permission: event.target.value as NotificationPermission,
            })
          }
        >
          <option value="undetermined">Not asked</option>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
        </select>
      </label>
    </section>
  );
}

function AlertsSection({controls}: PanelProps) {
  const {clock, notificationScheduler} = controls.platform;
  const {scheduled} = useSchedulerState(notificationScheduler);
  const [nextAlert] = scheduled;

  return (
    <section>
      <h2>Scheduled alerts ({scheduled.length})</h2>
      <ul>
        {scheduled.slice(0, VISIBLE_ALERT_COUNT).map(({id, title, fireAt}) => (
          <li key={id}>
            <span>{title}</span>
            <time>{formatTimestamp(controls, fireAt)}</time>
          </li>
        ))}
      </ul>
      {nextAlert ? (
        <div className="button-row">
          <button onClick={() => clock.setTimestamp(nextAlert.fireAt)}>
            Move the clock to the next alert
          </button>
        </div>
      ) : (
        <p>Give a reminder a due date to schedule one.</p>
      )}
    </section>
  );
}

/** Only the development server starts a stand-in server. */
function ServerSection() {
  const serverUrl = import.meta.env.STAND_IN_SERVER_URL as string | undefined;
  if (!serverUrl) return null;
  const fields = {
    Address: serverUrl,
    Username: TEST_LOGIN.username,
    Password: TEST_LOGIN.password,
    'API token': TEST_API_TOKEN,
  };

  return (
    <section>
      <h2>Stand-in server</h2>
      <dl>
        {Object.entries(fields).map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

export function PreviewPanel({controls}: PanelProps) {
  return (
    <>
      <h1>Bitbell preview</h1>
      <p>The phone app in a browser, with stand-ins for its native modules.</p>
      <DataSection controls={controls} />
      <PhoneSection controls={controls} />
      <ServerSection />
      <AlertsSection controls={controls} />
    </>
  );
}
