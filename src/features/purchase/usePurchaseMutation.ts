import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { buyPlus, restorePlus } from '../../core/purchase/entitlement';
import type { PurchaseOutcome } from '../../core/purchase/purchaseGate';
import { useDb, useServices } from '../../services/ServicesContext';

const OPERATIONS = { buy: buyPlus, restore: restorePlus };

export function usePurchaseMutation(): UseMutationResult<
  PurchaseOutcome,
  Error,
  keyof typeof OPERATIONS
> {
  const db = useDb();
  const { clock, haptics, purchaseGate } = useServices();
  return useMutation({
    mutationFn: (operation) => OPERATIONS[operation]({ db, clock, purchaseGate }),
    onSuccess: (outcome) => {
      if (outcome === 'owned') haptics.playSuccess();
    },
  });
}
