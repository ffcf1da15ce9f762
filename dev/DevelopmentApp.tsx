import type { ReactNode } from 'react';
import { App } from '../src/App';
import type { DevelopmentEnvironment } from './DevelopmentEnvironment';
import { DeveloperPanel } from './DeveloperPanel';

export function DevelopmentApp({ services, controls }: DevelopmentEnvironment): ReactNode {
  return (
    <>
      <App services={services} />
      <DeveloperPanel controls={controls} />
    </>
  );
}
