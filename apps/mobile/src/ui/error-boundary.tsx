import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { StateView } from './state-view';

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <StateView
      state="error"
      title="Something went wrong"
      message="This screen stopped working. Your saved data is not affected."
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  );
}

/** Replaces children that throw while rendering with a message and a retry button. */
export function ErrorBoundary({ children }: { children: ReactNode }) {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ReactErrorBoundary onReset={reset} FallbackComponent={ErrorFallback}>
      {children}
    </ReactErrorBoundary>
  );
}
