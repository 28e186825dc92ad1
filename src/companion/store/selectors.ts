import { createSelector } from '@reduxjs/toolkit';

import { getLimits } from '../../core/records/entitlement';
import { getEffectiveSettings } from '../../core/records/settings';
import { LANGUAGES } from '../../engine/language';
import type { RootState } from './store';

export const selectEntitlement = (state: RootState) => state.records.entitlement;
export const selectIsOwned = (state: RootState) => selectEntitlement(state).plusOwned;
export const selectLimits = (state: RootState) => getLimits(selectEntitlement(state));
export const selectPhrases = (state: RootState) => state.records.phrases;

export const selectSettings = createSelector(
  [(state: RootState) => state.records.settings, selectEntitlement],
  getEffectiveSettings,
);
export const selectLanguage = (state: RootState) => selectSettings(state).explanationLang;

/** The model of the explanation language. */
export const selectModel = (state: RootState) => state.models[selectLanguage(state)];

export const selectReadyLanguages = createSelector([(state: RootState) => state.models], (models) =>
  LANGUAGES.filter((language) => models[language].status === 'ready'),
);
