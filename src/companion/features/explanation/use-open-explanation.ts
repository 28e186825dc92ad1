import { router } from 'expo-router';
import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';

import { ExplanationSession, type SessionOptions } from '../../../core/explanation/session';
import { useAppContext } from '../../app-context';

/** Returns a function that opens the Explanation sheet. */
export function useOpenExplanation() {
  const { backend, sessions } = useAppContext();
  return useCallback(
    (options: SessionOptions, method: 'push' | 'replace' = 'push') => {
      const sessionId = createUuid();
      sessions.set(sessionId, new ExplanationSession(backend, options));
      router[method]({ pathname: '/explanation', params: { sessionId } });
    },
    [backend, sessions],
  );
}
