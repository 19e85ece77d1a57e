import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../../services/apiFailure';
import { foldWrite } from '../sync/foldWrite';
import { dependsOn, type Operation, type Write } from '../sync/operations';
import { fleetLeft } from './fleet';

interface OutboxState {
  /** In sequence order. */
  operations: Operation[];
  nextSequence: number;
}

const initialState: OutboxState = { operations: [], nextSequence: 1 };

function updateOperation(
  state: OutboxState,
  sequence: number,
  changes: Partial<Pick<Operation, 'isAttempted' | 'rejection'>>,
): void {
  const operation = state.operations.find(candidate => candidate.sequence === sequence);
  if (operation) {
    Object.assign(operation, changes);
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued: (state, { payload }: PayloadAction<Write>) => {
      const { operations, write } = foldWrite(original(state.operations) ?? [], payload);
      state.operations = write
        ? [
            ...operations,
            { ...write, sequence: state.nextSequence, isAttempted: false, rejection: null },
          ]
        : operations;
      state.nextSequence += 1;
    },
    operationAttempted: (state, { payload: sequence }: PayloadAction<number>) =>
      updateOperation(state, sequence, { isAttempted: true }),
    operationRejected: (
      state,
      { payload }: PayloadAction<{ sequence: number; rejection: ApiFailure }>,
    ) => updateOperation(state, payload.sequence, { rejection: payload.rejection }),
    operationRetried: (state, { payload: sequence }: PayloadAction<number>) =>
      updateOperation(state, sequence, { rejection: null }),
    operationCompleted: (state, { payload: sequence }: PayloadAction<number>) => {
      state.operations = state.operations.filter(operation => operation.sequence !== sequence);
    },
    /** Also removes the operations that depend on the discarded one. */
    operationDiscarded: (state, { payload: discarded }: PayloadAction<Operation>) => {
      state.operations = state.operations.filter(
        operation => operation.sequence !== discarded.sequence && !dependsOn(operation, discarded),
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(fleetLeft, state => {
      state.operations = state.operations.filter(operation => operation.type === 'setTheme');
    }),
  selectors: {
    selectOperations: state => state.operations,
    selectUnsentTheme: state =>
      state.operations.find(operation => operation.type === 'setTheme')?.theme,
  },
});

export const {
  writeQueued,
  operationAttempted,
  operationRejected,
  operationRetried,
  operationCompleted,
  operationDiscarded,
} = outboxSlice.actions;
export const { selectOperations, selectUnsentTheme } = outboxSlice.selectors;
