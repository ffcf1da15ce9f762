import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { FailureScreen } from './FailureScreen';

interface FailureBoundaryProps {
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

export function FailureBoundary({ onBack, children }: FailureBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen onRetry={resetErrorBoundary} onBack={onBack} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
