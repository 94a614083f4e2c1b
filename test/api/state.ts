/** Returns an object that is reset to `createInitialState()` before each test. */
export function defineState<State extends object>(createInitialState: () => State): State {
  const state = createInitialState();
  beforeEach(() => {
    Object.assign(state, createInitialState());
  });
  return state;
}
