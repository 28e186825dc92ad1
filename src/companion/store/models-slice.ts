import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ModelProgress } from '../../core/services';
import { type Language, LANGUAGES } from '../../engine/language';

export type ModelState =
  | { status: 'none' | 'ready' | 'failed' }
  | { status: 'downloading'; progress: ModelProgress | null };

export const modelsSlice = createSlice({
  name: 'models',
  initialState: Object.fromEntries(
    LANGUAGES.map((language) => [language, { status: 'none' }]),
  ) as Record<Language, ModelState>,
  reducers: {
    setModel(models, { payload }: PayloadAction<{ language: Language; model: ModelState }>) {
      models[payload.language] = payload.model;
    },
    /** A download that is running or has failed keeps its state while its model is missing. */
    setDownloadedLanguages(models, { payload }: PayloadAction<Language[]>) {
      for (const language of LANGUAGES) {
        if (payload.includes(language)) models[language].status = 'ready';
        else if (models[language].status === 'ready') models[language] = { status: 'none' };
      }
    },
  },
});

export const { setModel, setDownloadedLanguages } = modelsSlice.actions;
