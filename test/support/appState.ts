import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './renderApp';

/** Calls each listener that is still subscribed to the preset's mock of AppState. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const subscriptions = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => subscriptions.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}
