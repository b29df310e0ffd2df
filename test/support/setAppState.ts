import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Reports `state` to every listener that is still subscribed to the preset's `AppState` mock. */
export async function setAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index]!.value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  Object.assign(AppState, { currentState: state });
  await act(() => listeners.forEach((listener) => listener(state)));
}

/** Simulates leaving the app and returning to it. */
export async function reopenApp() {
  await setAppState('background');
  await setAppState('active');
}
