import { createZip } from '../core/pack/packFixtures';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { setPhoneWidth } from './setPhoneWidth';

/** Launches the app on a phone through "Open in". */
export async function launchWithFile(contents, services = createTestServices()) {
  setPhoneWidth();
  services.documents.sendDocument({ name: 'download.zip', bytes: await createZip(contents) });
  return renderApp(services);
}
