import { useEffect } from 'react';
import { syncEntitlement } from '../../core/purchase/entitlement';
import { useDb, useServices } from '../../services/ServicesContext';
import { useOnForeground } from '../../services/useOnForeground';

/** Mounted once at the root. Completes purchases that were pending or could not be verified. */
export function useEntitlementSync(): void {
  const db = useDb();
  const { clock, purchaseGate } = useServices();

  useOnForeground(() => syncEntitlement({ db, clock, purchaseGate }));
  useEffect(
    () =>
      purchaseGate.subscribeToPurchases(() => {
        // The next foreground is the retry.
        syncEntitlement({ db, clock, purchaseGate }).catch(() => undefined);
      }),
    [db, clock, purchaseGate],
  );
}
