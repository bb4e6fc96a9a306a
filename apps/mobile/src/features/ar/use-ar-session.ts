import { useCallback, useEffect, useRef, useState } from 'react';

import type { ArRefusal, ArSession } from '../../services/ar-service';
import { useServices } from '../../services/services';

export type ArPromptStatus = 'starting' | 'failed' | ArRefusal;
export type ArState = { status: 'running'; session: ArSession } | { status: ArPromptStatus };

/** `state` is null while AR is closed. */
export function useArSession() {
  'use memo';
  const { ar, diagnostics } = useServices();
  const [state, setState] = useState<ArState | null>(null);
  const activeRequestRef = useRef<Promise<unknown>>(undefined);

  useEffect(() => {
    if (state?.status === 'running') return state.session.endSession;
  }, [state]);

  const failSession = (error: unknown) => {
    void diagnostics.recordError(error);
    setState((current) => current && { status: 'failed' });
  };

  /** Call it within a user gesture. */
  const startSession = () => {
    if (!ar) return;
    const request = ar.requestSession();
    activeRequestRef.current = request;
    setState({ status: 'starting' });
    request.then((result) => {
      const isRefused = typeof result === 'string';
      if (activeRequestRef.current === request) {
        setState(isRefused ? { status: result } : { status: 'running', session: result });
      } else if (!isRefused) {
        result.endSession?.();
      }
    }, failSession);
  };

  const closeSession = useCallback(() => {
    activeRequestRef.current = undefined;
    setState(null);
  }, []);

  return { state, startSession, failSession, closeSession };
}
