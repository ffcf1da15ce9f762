import type { DevelopmentEnvironment } from '../DevelopmentEnvironment';
import { createSharedStandIns } from '../createSharedStandIns';
import { webCryptoProvider } from '../standIns/webCryptoProvider';
import { BrowserDocuments } from './BrowserDocuments';
import { DownloadSharing } from './DownloadSharing';
import { IframePageView, TERMINATE_PAGE_EVENT } from './IframePageView';
import { IndexedDbFileStorage } from './IndexedDbFileStorage';

export function createBrowserEnvironment(): DevelopmentEnvironment {
  const fileStorage = new IndexedDbFileStorage();
  const { faults } = fileStorage;
  const standIns = createSharedStandIns(new IndexedDbFileStorage('stand-in-files'));
  return {
    services: {
      ...standIns.services,
      fileStorage,
      cryptoProvider: webCryptoProvider,
      documents: new BrowserDocuments(),
      sharing: new DownloadSharing(),
      PageView: IframePageView,
    },
    controls: [
      ...standIns.controls,
      {
        title: 'Disk',
        actions: {
          Working: () => Object.assign(faults, { isDiskFull: false, isReadFailing: false }),
          Full: () => Object.assign(faults, { isDiskFull: true }),
          Unreadable: () => Object.assign(faults, { isReadFailing: true }),
        },
      },
      {
        title: 'Editor page',
        actions: { 'End process': () => window.dispatchEvent(new Event(TERMINATE_PAGE_EVENT)) },
      },
    ],
  };
}
