import type { PurchaseOutcome } from '../../../src/core/purchase/purchaseGate';
import type { PreviewPage } from '../PreviewPage';
import type { ScreenState } from '../screenState';

function openSettings(app: PreviewPage) {
  return app.open({ journal: 'empty', path: '/settings' });
}

async function openOffer(app: PreviewPage) {
  await openSettings(app);
  await app.navigate('/purchase');
  await app.waitForText(/^Buy Plus/);
}

function pauseStore(app: PreviewPage) {
  return app.page.evaluate(() => void window.preview.services.purchaseGate.pauseResponses());
}

function createOutcomeState(outcome: PurchaseOutcome, expectedText: string): ScreenState {
  return {
    name: `purchase-${outcome}`,
    async setUp(app) {
      await openOffer(app);
      await app.page.evaluate(
        (value) => window.preview.services.purchaseGate.setBuyOutcome(value),
        outcome,
      );
      await app.tap(/^Buy Plus/);
      await app.waitForText(expectedText);
    },
  };
}

export const states: ScreenState[] = [
  {
    name: 'purchase-price-loading',
    async setUp(app) {
      await openSettings(app);
      await pauseStore(app);
      await app.navigate('/purchase');
      await app.waitForText('Getting the price…');
    },
  },
  { name: 'purchase-offer', setUp: openOffer },
  {
    name: 'purchase-in-progress',
    async setUp(app) {
      await openOffer(app);
      await pauseStore(app);
      await app.tap(/^Buy Plus/);
      await app.waitForText('Buying Plus…');
    },
  },
  createOutcomeState('pending', 'Waiting for the store'),
  createOutcomeState('unverified', 'not confirmed yet'),
  createOutcomeState('refused', 'did not go through'),
  createOutcomeState('owned', 'There is nothing more to pay'),
  {
    name: 'purchase-store-unreachable',
    async setUp(app) {
      await openSettings(app);
      await app.page.evaluate(() => window.preview.services.purchaseGate.setPrice(null));
      await app.navigate('/purchase');
      await app.waitForText('The store could not be reached');
    },
  },
  {
    name: 'purchase-nothing-to-restore',
    async setUp(app) {
      await openOffer(app);
      await app.tap('Restore purchase');
      await app.waitForText('No purchase to restore');
    },
  },
];
