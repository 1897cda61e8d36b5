import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createFakeAdService } from '@/dev/fakeAdService';
import { createFakeBillingService } from '@/dev/fakeBillingService';

import { createFakeSharingService } from './fakeSharingService';
import { createFakeStorage } from './fakeStorage';

export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the whole app on fakes and returns its services. */
export async function renderApp(overrides = {}) {
  const services = {
    storage: createFakeStorage(),
    ads: createFakeAdService(),
    billing: createFakeBillingService(),
    sharing: createFakeSharingService(),
    setNativeColorScheme: jest.fn(),
    NoteTextInput: TextInput,
    ...overrides,
  };
  render(<AppRoot services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await advanceTime();
  return renderApp(services);
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}
