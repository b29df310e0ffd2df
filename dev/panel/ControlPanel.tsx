import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { getSettings } from '../../src/core/settings/settings';
import { getZonedNow } from '../../src/core/time/clock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/core/time/durations';
import { toWallClockMs } from '../../src/core/time/zonedTime';
import type { LocationAccess, LocationPermission } from '../../src/core/tracking/permissions';
import { chooseBrowserFiles } from '../browser/chooseBrowserFiles';
import type { PreviewControls } from '../browser/previewControls';
import { loadPreviewState } from '../browser/previewState';

const REFRESH_INTERVAL_MS = 1000;
const CLOCK_STEPS = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };
const ACCESS_LABELS: Record<LocationAccess, string> = {
  undetermined: 'Not asked yet',
  always: 'Always',
  whileUsing: 'While using',
  denied: 'Denied',
};

type PanelAction = (controls: PreviewControls) => unknown;

interface PhoneStatus extends LocationPermission {
  clockLabel: string;
  isOnline: boolean;
  isPlusOwned: boolean;
}

async function readPhoneStatus({ services, db }: PreviewControls): Promise<PhoneStatus> {
  const wallClock = new Date(toWallClockMs(getZonedNow(services.clock))).toISOString();
  return {
    ...(await services.permissions.getLocationPermission()),
    clockLabel: `${wallClock.slice(0, 16).replace('T', ' ')} ${services.clock.getTimeZone()}`,
    isOnline: loadPreviewState().isOnline,
    isPlusOwned: (await getSettings(db)).plus_owned === 1,
  };
}

async function replayChosenTrace(controls: PreviewControls): Promise<void> {
  const [file] = await chooseBrowserFiles({ accept: '.csv' });
  if (file) await controls.replayTrace(await file.text());
}

interface ControlPanelProps {
  getControls: () => Promise<PreviewControls>;
  reinstallApp: () => Promise<void>;
}

export function ControlPanel({ getControls, reinstallApp }: ControlPanelProps): ReactNode {
  const [status, setStatus] = useState<PhoneStatus | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  const refreshStatus = async (): Promise<void> =>
    setStatus(await readPhoneStatus(await getControls()));
  const onTick = useEffectEvent(() => isBusy || refreshStatus());
  useEffect(() => {
    const timer = setInterval(() => onTick(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function runAction(action: PanelAction): Promise<void> {
    setIsBusy(true);
    setErrorMessage('');
    try {
      await action(await getControls());
      await refreshStatus();
    } catch (error) {
      // An error from the frame is not an instance of this window's Error.
      setErrorMessage((error as Error).message);
    }
    setIsBusy(false);
  }

  function renderButton(label: string, action: PanelAction): ReactNode {
    return (
      <button key={label} type="button" onClick={() => runAction(action)}>
        {label}
      </button>
    );
  }

  function renderCheckbox(
    label: string,
    isChecked: boolean | undefined,
    toggle: PanelAction,
  ): ReactNode {
    return (
      <label>
        {label}
        <input type="checkbox" checked={isChecked ?? false} onChange={() => runAction(toggle)} />
      </label>
    );
  }

  return (
    <fieldset className="panel" disabled={isBusy || status === null}>
      <h1>Preview controls</h1>
      <p>The phone&apos;s sensors, store and map are simulated. Everything else is the real app.</p>

      <h2>Journal</h2>
      {renderButton('Play a scripted day', (controls) => controls.playScriptedDay())}
      {renderButton('Replace with a sample journal', async () => {
        await reinstallApp();
        await (await getControls()).loadSampleJournal();
      })}
      {renderButton('Replay a .points.csv trace…', replayChosenTrace)}
      {renderButton('Reset to a fresh install', reinstallApp)}
      <p role="status">{isBusy ? 'Working…' : errorMessage}</p>

      <h2>Clock</h2>
      <p>{status?.clockLabel}</p>
      <div className="row">
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) =>
          renderButton(label, (controls) => controls.advanceClock(durationMs)),
        )}
      </div>

      <h2>Phone</h2>
      <label>
        Location permission
        <select
          value={status?.access}
          onChange={(event) => {
            const access = event.target.value as LocationAccess;
            void runAction(({ services }) =>
              services.permissions.setLocationPermission({ access }),
            );
          }}
        >
          {Object.entries(ACCESS_LABELS).map(([access, label]) => (
            <option key={access} value={access}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {renderCheckbox('Precise location', status?.isPrecise, ({ services }) =>
        services.permissions.setLocationPermission({ isPrecise: !status?.isPrecise }),
      )}
      {renderCheckbox('Network', status?.isOnline, (controls) =>
        controls.setOnline(!status?.isOnline),
      )}
      {renderCheckbox('Plus', status?.isPlusOwned, (controls) =>
        controls.setPlusOwned(!status?.isPlusOwned),
      )}
      {renderButton('Leave and reopen the app', (controls) => controls.reopenApp())}
    </fieldset>
  );
}
