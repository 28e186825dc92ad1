import type { NativeStackNavigationOptions } from 'expo-router';
import { createContext, use } from 'react';

import type { ExplanationBackend } from '../core/explanation/backend';
import type { DictionaryLoader } from '../core/explanation/dictionary-loader';
import type { ExplanationSession } from '../core/explanation/session';
import type { Services } from './services';

export interface AppContextValue extends Services {
  loadDictionary: DictionaryLoader;
  backend: ExplanationBackend;
  /**
   * The open explanations, by random id. A route holds only the id, so a forged URL cannot supply
   * text or count a lookup.
   */
  sessions: Map<string, ExplanationSession>;
  stackOptions?: NativeStackNavigationOptions;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext was called outside AppProviders');
  return context;
}
