import { type ReactNode, useState } from 'react';

interface ActionButtonsProps {
  actions: Record<string, () => Promise<void>>;
  onGpxFile?: (gpxText: string) => Promise<void>;
}

/** One button per action. The group is disabled while an action runs. */
export function ActionButtons({ actions, onGpxFile }: ActionButtonsProps): ReactNode {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  function runAction(action: () => Promise<void>): void {
    setIsRunning(true);
    setErrorMessage('');
    void action()
      .catch((error: Error) => setErrorMessage(error.message))
      .finally(() => setIsRunning(false));
  }

  return (
    <fieldset disabled={isRunning}>
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} onClick={() => runAction(action)}>
          {label}
        </button>
      ))}
      {onGpxFile && (
        <label>
          GPX file
          <input
            type="file"
            accept=".gpx"
            value=""
            onChange={({ target }) => {
              const file = target.files?.[0];
              if (file) runAction(async () => onGpxFile(await file.text()));
            }}
          />
        </label>
      )}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </fieldset>
  );
}
