import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import initSqlJs from 'sql.js';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// WebAssembly compiles on real timers.
beforeAll(() => initSqlJs());
beforeEach(() => {
  jest.useFakeTimers();
});
