import type { DevelopmentEnvironment } from '../DevelopmentEnvironment';
import { createSharedStandIns } from '../createSharedStandIns';
import { webCryptoProvider } from '../standIns/webCryptoProvider';
import { BrowserDocuments } from './BrowserDocuments';
import { BrowserPhotoLibrary } from './BrowserPhotoLibrary';
import { DownloadSharing } from './DownloadSharing';
import { IframePageView, TERMINATE_PAGE_EVENT } from './IframePageView';
import { IndexedDbFileStorage } from './IndexedDbFileStorage';
import { reportFontScale } from './reportFontScale';

export function createBrowserEnvironment(): DevelopmentEnvironment {
  reportFontScale();
  const fileStorage = new IndexedDbFileStorage();
  const { faults } = fileStorage;
  const photoLibrary = new BrowserPhotoLibrary();
  const standIns = createSharedStandIns(new IndexedDbFileStorage('stand-in-files'));
  return {
    services: {
      ...standIns.services,
      fileStorage,
      cryptoProvider: webCryptoProvider,
      documents: new BrowserDocuments(),
      photoLibrary,
      sharing: new DownloadSharing(),
      appearance: { setColorScheme: () => {} },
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
        title: 'Photos',
        actions: {
          Allowed: () => (photoLibrary.state = 'allowed'),
          Denied: () => (photoLibrary.state = 'denied'),
          Unreadable: () => (photoLibrary.state = 'unreadable'),
        },
      },
      {
        title: 'Editor page',
        actions: { 'End process': () => window.dispatchEvent(new Event(TERMINATE_PAGE_EVENT)) },
      },
    ],
  };
}
