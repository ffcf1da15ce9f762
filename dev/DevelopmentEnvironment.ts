import type { Services } from '../src/services/Services';

export interface DevelopmentEnvironment {
  readonly services: Services;
  readonly controls: readonly PanelControl[];
}

/** One row of the developer panel: buttons that change the behaviour of a stand-in. */
export interface PanelControl {
  readonly title: string;
  readonly actions: Readonly<Record<string, () => unknown>>;
}
