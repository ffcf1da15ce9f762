import { render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createTestServices } from './createTestServices';

/** Renders the whole app on in-memory stand-ins, and returns them. */
export async function renderApp(serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  await render(<App services={services} />);
  return services;
}
