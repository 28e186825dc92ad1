import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services';
import { modelsSlice } from './models-slice';
import { purchaseSlice } from './purchase-slice';
import { recordsSlice } from './records-slice';

const reducer = combineSlices(recordsSlice, modelsSlice, purchaseSlice);

export function createAppStore(services: Services) {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole state on every action, which 1,000 phrases make slow.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ReturnType<typeof createAppStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Services,
  UnknownAction
>;
