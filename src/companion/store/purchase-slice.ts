import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../engine/language';

export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'unreachable'
  | 'saveFailed';

interface PurchaseState {
  status: PurchaseStatus;
  /** The locked language that led to Upgrade. It is selected once the upgrade is owned. */
  requestedLanguage: Language | null;
}

const initialState: PurchaseState = { status: 'idle', requestedLanguage: null };

export const isPurchaseBusy = (status: PurchaseStatus) =>
  status === 'purchasing' || status === 'restoring';

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    setPurchaseStatus(state, { payload }: PayloadAction<PurchaseStatus>) {
      state.status = payload;
    },
    setRequestedLanguage(state, { payload }: PayloadAction<Language | null>) {
      state.requestedLanguage = payload;
    },
    /** Keeps a purchase that can still complete. */
    clearFinishedPurchase: (state) =>
      isPurchaseBusy(state.status) || state.status === 'pending' ? state : initialState,
  },
});

export const { setPurchaseStatus, setRequestedLanguage, clearFinishedPurchase } =
  purchaseSlice.actions;
