import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { use, type ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ServicesContext } from '../services/services';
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
  const diagnostics = use(ServicesContext)?.diagnostics;
  return (
    <ReactErrorBoundary
      onReset={reset}
      onError={(error) => void diagnostics?.recordError(error)}
      FallbackComponent={ErrorFallback}
    >
      {children}
    </ReactErrorBoundary>
  );
}
