import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { ExplanationSession } from '../../../core/explanation/session';
import { useAppContext } from '../../app-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reloadRecords } from '../../store/records-thunks';
import { selectModel, selectSettings } from '../../store/selectors';

export interface SessionProps {
  sessionId: string;
  session: ExplanationSession;
}

/** The session that the route names, or null when the URL did not come from this process. */
export function useRouteSession(): SessionProps | null {
  const { sessions } = useAppContext();
  const { sessionId = '' } = useLocalSearchParams<{ sessionId?: string }>();
  return useMemo(() => {
    const session = sessions.get(sessionId);
    return session ? { sessionId, session } : null;
  }, [sessionId, sessions]);
}

export function useSessionState(session: ExplanationSession) {
  return useSyncExternalStore(session.subscribe, session.getState);
}

/** Loads `session`, again after a change of settings or model, and releases it on unmount. */
export function useSessionLifecycle({ sessionId, session }: SessionProps): void {
  const { sessions } = useAppContext();
  const dispatch = useAppDispatch();
  const { explanationLang, showKatakana, showIpa } = useAppSelector(selectSettings);
  const isModelReady = useAppSelector((state) => selectModel(state).status === 'ready');

  useEffect(() => {
    // Loading may count unknown words or give a saved phrase its translation.
    void session.load().then(() => dispatch(reloadRecords()));
  }, [session, dispatch, explanationLang, showKatakana, showIpa, isModelReady]);

  useEffect(() => {
    sessions.set(sessionId, session);
    return () => {
      session.close();
      sessions.delete(sessionId);
      void dispatch(reloadRecords());
    };
  }, [sessions, sessionId, session, dispatch]);
}
