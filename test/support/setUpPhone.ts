import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics');

const { getMockContext: mockGetContext } = jest.requireActual('expo-router/testing-library');
jest.mock('@/routeContext', () => ({ routeContext: mockGetContext('app') }));

// React Native's own mock of TextInput lacks this method.
jest.requireActual('react-native').TextInput.prototype.setSelection = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
