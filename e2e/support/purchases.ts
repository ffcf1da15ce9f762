import { runPanelAction } from './developerPanel';

export function grantPro(page) {
  return runPanelAction(page, 'Entitlement', 'Pro');
}

export function getPaywallHeading(page) {
  return page.getByRole('heading', { name: 'Build more with Pro' });
}
