import { isActionAllowed, type ProReason } from '../../../core/entitlement/tierRules';
import { useRootNavigation, type RootNavigation } from '../../../navigation/routes';
import { useProjectRepository } from '../../storage';
import { useEntitlementManager } from '../entitlement/EntitlementProvider';
import { useEntitlement } from '../entitlement/useEntitlement';

/** Await `requestProjectSlot` before adding a project, and go on when it resolves to true. */
export function useProjectGate(): { requestProjectSlot: () => Promise<boolean> } {
  const requestAction = useActionRequest();
  return { requestProjectSlot: () => requestAction('projectLimit') };
}

/** Await `requestPro` before a Pro action, and go on when it resolves to true. */
export function useProGate(): { isPro: boolean; requestPro: (reason: ProReason) => Promise<boolean> } {
  return { isPro: useEntitlement().pro, requestPro: useActionRequest() };
}

/** A request that the tier refuses opens the Paywall, and settles when the user is back on this screen. */
function useActionRequest(): (reason: ProReason) => Promise<boolean> {
  const navigation = useRootNavigation();
  const repository = useProjectRepository();
  const manager = useEntitlementManager();

  return async function requestAction(reason) {
    const isAllowed = (): boolean =>
      isActionAllowed(reason, repository.listProjects(), manager.getEntitlement());
    if (isAllowed()) return true;
    // A second tap, while the Paywall opens, must not run the action twice.
    if (!navigation.isFocused()) return false;
    navigation.navigate('Paywall', { reason });
    await waitForFocus(navigation);
    return isAllowed();
  };
}

function waitForFocus(navigation: RootNavigation): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resolve();
    });
  });
}
