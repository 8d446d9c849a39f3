import { createLifecycle } from '../../src/native/lifecycle';

test.each([
  ['unknown', [true, true, false]],
  ['background', [false, true, false]],
])(
  'reports visibility from launch state %s and ignores inactive',
  (currentState, expectedValues) => {
    const addEventListener = jest.fn();
    const values = [];
    createLifecycle({ currentState, addEventListener }).subscribeToVisibility((value) =>
      values.push(value),
    );
    ['active', 'inactive', 'background'].forEach(addEventListener.mock.calls[0][1]);
    expect(values).toEqual(expectedValues);
  },
);
