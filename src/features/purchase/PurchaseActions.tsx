import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { PurchaseOutcomeBanner } from './PurchaseOutcomeBanner';
import { usePurchaseMutation } from './usePurchaseMutation';

/** The footer of the Purchase sheet while Plus is not owned. */
export function PurchaseActions({ onClose }: { onClose: () => void }): ReactNode {
  const { purchaseGate } = useServices();
  const priceQuery = useQuery({
    queryKey: ['plusPrice'],
    queryFn: () => purchaseGate.getPrice(),
    // The price does not depend on the journal, so a write must not ask the store again.
    staleTime: 'static',
    gcTime: 0,
  });
  const mutation = usePurchaseMutation();
  const price = priceQuery.data;
  const runningOperation = mutation.isPending ? mutation.variables : null;
  const outcome = mutation.data ?? (price === null ? 'store_unreachable' : null);

  function renderPrimaryButton(): ReactNode {
    if (outcome === 'pending') return <Button label="Done" variant="secondary" onPress={onClose} />;
    if (outcome === 'unverified') {
      return (
        <Button
          label="Check again"
          variant="secondary"
          onPress={() => mutation.mutate('restore')}
        />
      );
    }
    if (typeof price !== 'string') {
      return (
        <Button
          label={priceQuery.isFetching ? 'Getting the price…' : 'Try again'}
          variant={priceQuery.isFetching ? 'secondary' : 'primary'}
          isBusy={priceQuery.isFetching}
          onPress={() => {
            mutation.reset();
            void priceQuery.refetch();
          }}
        />
      );
    }
    return (
      <Button
        label={runningOperation === 'buy' ? 'Buying Plus…' : `Buy Plus · ${price}`}
        isBusy={runningOperation === 'buy'}
        isDisabled={runningOperation === 'restore'}
        onPress={() => mutation.mutate('buy')}
      />
    );
  }

  return (
    <>
      {outcome !== null && <PurchaseOutcomeBanner outcome={outcome} />}
      {renderPrimaryButton()}
      <Button
        label="Restore purchase"
        variant="text"
        size="small"
        isBusy={runningOperation === 'restore'}
        isDisabled={runningOperation === 'buy'}
        onPress={() => mutation.mutate('restore')}
      />
    </>
  );
}
