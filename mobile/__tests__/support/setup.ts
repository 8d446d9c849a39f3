import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// RTK Query and the store leave timers running, which would keep the worker alive.
// Not jest.spyOn: the testing library takes a mocked setTimeout for fake timers.
const timers = [];
const setRealTimeout = global.setTimeout;
global.setTimeout = (...timerArguments) => {
  timers.push(setRealTimeout(...timerArguments));
  return timers.at(-1);
};
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
