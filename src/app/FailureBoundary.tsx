import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useRecordError } from '../features/telemetry';
import { FailureScreen } from './FailureScreen';

interface FailureBoundaryProps {
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

export function FailureBoundary({ onBack, children }: FailureBoundaryProps): ReactNode {
  const recordError = useRecordError('render');
  return (
    <ErrorBoundary
      onError={recordError}
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen onRetry={resetErrorBoundary} onBack={onBack} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
