import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}
