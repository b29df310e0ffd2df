import { createFakePurchaseGate } from '../../../dev/fakes/fakePurchaseGate';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { getSettings, updateSettings } from '../settings/settings';
import { DAY_MS } from '../time/durations';
import { buyPlus, restorePlus, syncEntitlement } from './entitlement';

function createDependencies() {
  return { ...createTestJournal(), purchaseGate: createFakePurchaseGate() };
}

test('a purchase is cached with the time of its check', async () => {
  const dependencies = createDependencies();

  await buyPlus(dependencies);

  expect(await getSettings(dependencies.db)).toMatchObject({
    plus_owned: 1,
    plus_checked_at: TEST_NOW_MS,
  });
});

test.each(['pending', 'cancelled', 'refused', 'unverified', 'store_unreachable'] as const)(
  'the outcome %s leaves Plus locked',
  async (outcome) => {
    const dependencies = createDependencies();
    dependencies.purchaseGate.setBuyOutcome(outcome);

    await buyPlus(dependencies);

    expect((await getSettings(dependencies.db)).plus_owned).toBe(0);
  },
);

test('a restore that finds nothing keeps the cached flag', async () => {
  const dependencies = createDependencies();
  await updateSettings(dependencies.db, { plus_owned: 1 });

  await restorePlus(dependencies);

  expect((await getSettings(dependencies.db)).plus_owned).toBe(1);
});

test('a sync without a verdict keeps the cached flag', async () => {
  const dependencies = createDependencies();
  await updateSettings(dependencies.db, { plus_owned: 1 });
  dependencies.purchaseGate.setOwned(null);

  await syncEntitlement(dependencies);

  expect((await getSettings(dependencies.db)).plus_owned).toBe(1);
});

test.each([
  { elapsedMs: 7 * DAY_MS - 1, expectedFlag: 1 },
  { elapsedMs: 7 * DAY_MS, expectedFlag: 0 },
])(
  '$elapsedMs ms after a check, a refund gives plus_owned $expectedFlag',
  async ({ elapsedMs, expectedFlag }) => {
    const dependencies = createDependencies();
    await buyPlus(dependencies);
    dependencies.purchaseGate.setOwned(false);
    dependencies.clock.advanceBy(elapsedMs);

    await syncEntitlement(dependencies);

    expect((await getSettings(dependencies.db)).plus_owned).toBe(expectedFlag);
  },
);

test('an unfinished purchase is verified even after a recent check', async () => {
  const dependencies = createDependencies();
  await updateSettings(dependencies.db, { plus_checked_at: TEST_NOW_MS });
  dependencies.purchaseGate.completePendingPurchase();

  await syncEntitlement(dependencies);

  expect((await getSettings(dependencies.db)).plus_owned).toBe(1);
});
