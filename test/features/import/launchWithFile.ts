import { Dimensions } from 'react-native';
import { createZip } from '../../core/pack/packFixtures';
import { createTestServices } from '../../support/createTestServices';
import { renderApp } from '../../support/renderApp';

/** Launches the app through "Open in" on a phone, where the editor opens without its 3D preview. */
export async function launchWithFile(contents, services = createTestServices()) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } });
  services.documents.sendDocument({ name: 'download.zip', bytes: await createZip(contents) });
  return renderApp(services);
}
