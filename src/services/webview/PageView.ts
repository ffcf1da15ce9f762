import type { ComponentType, Ref } from 'react';

/**
 * Shows one self-contained HTML page, which can neither navigate nor open a window. The page sends
 * with `window.ReactNativeWebView.postMessage` and receives `message` events on `window`.
 */
export type PageView = ComponentType<PageViewProps>;

export interface PageViewProps {
  readonly ref: Ref<PageViewHandle>;
  /** An imported `.html` file. */
  readonly htmlAsset: number;
  readonly accessibilityLabel: string;
  readonly onMessage: (message: string) => void;
  /** Called when the system ends the page's process. The view stays blank until it is remounted. */
  readonly onTerminate: () => void;
}

export interface PageViewHandle {
  postMessage(message: string): void;
  /** Gives the view native focus, without which the page cannot raise the keyboard. */
  requestFocus(): void;
}
