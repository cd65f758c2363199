import { createSlice } from '@reduxjs/toolkit';
import {
  askPermission,
  permissionRead,
  selectPermissions,
} from './permissions';
import { selectSession } from './session';

const PERMISSION_STEPS = ['location', 'notifications'];

const slice = createSlice({
  name: 'onboarding',
  initialState: { passed: {} },
  reducers: {
    stepPassed(state, { payload: name }) {
      state.passed[name] = true;
    },
  },
  // "Allow once" lapses back to undecided, which must not bring the step back.
  extraReducers: builder =>
    builder.addCase(permissionRead, (state, { payload: { name, status } }) => {
      if (status !== 'undecided') state.passed[name] = true;
    }),
});

export const { stepPassed } = slice.actions;

/** What stands before the tabs: reclaim, location, notifications or nothing. */
export function selectOnboardingStep(state) {
  if (selectSession(state).arrival.wasReclaimed) return 'reclaim';
  return PERMISSION_STEPS.find(
    name =>
      !state.onboarding.passed[name] &&
      selectPermissions(state)[name] === 'undecided',
  );
}

// Android leaves a first refusal undecided, so the step is passed whatever the answer.
export const askInOnboarding = name => dispatch =>
  dispatch(askPermission(name)).finally(() => dispatch(stepPassed(name)));

export default slice.reducer;
