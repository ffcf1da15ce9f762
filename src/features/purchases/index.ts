export type ProReason = 'projectLimit' | 'builders' | 'worldExport';

/** No tier rule applies until billing exists. */
export function useProjectGate(): { requestProjectSlot: () => Promise<boolean> } {
  return { requestProjectSlot: grantRequest };
}

export function useProGate(): { isPro: boolean; requestPro: (reason: ProReason) => Promise<boolean> } {
  return { isPro: true, requestPro: grantRequest };
}

async function grantRequest(): Promise<boolean> {
  return true;
}
