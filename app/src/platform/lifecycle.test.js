import { AppState } from 'react-native';
import { lifecycle } from './lifecycle.js';

describe('lifecycle', () => {
  it.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ])('maps the state %s to isActive %s', (state, expectedIsActive) => {
    AppState.currentState = state;

    expect(lifecycle.isActive()).toBe(expectedIsActive);
  });

  it('calls the listener only when the app becomes active', () => {
    const listener = jest.fn();
    lifecycle.onForeground(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach(emitState);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the subscription on unsubscribe', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = lifecycle.onForeground(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});
