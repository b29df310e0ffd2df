import type { Db } from '../database/database';
import { getSettings, updateSettings } from '../settings/settings';
import type { Clock } from '../time/clock';
import { DAY_MS } from '../time/durations';
import type { PurchaseGate, PurchaseOutcome } from './purchaseGate';

interface EntitlementDependencies {
  db: Db;
  clock: Clock;
  purchaseGate: PurchaseGate;
}

/** The purchase token is a stable identifier, so a finished purchase is rarely sent again. */
const RECHECK_INTERVAL_MS = 7 * DAY_MS;

function saveOwnership({ db, clock }: EntitlementDependencies, isOwned: boolean): Promise<void> {
  return updateSettings(db, { plus_owned: isOwned ? 1 : 0, plus_checked_at: clock.getNowMs() });
}

export async function buyPlus(dependencies: EntitlementDependencies): Promise<PurchaseOutcome> {
  const outcome = await dependencies.purchaseGate.buy();
  if (outcome === 'owned') await saveOwnership(dependencies, true);
  return outcome;
}

export async function restorePlus(dependencies: EntitlementDependencies): Promise<PurchaseOutcome> {
  const outcome = await dependencies.purchaseGate.restore();
  if (outcome === 'owned') await saveOwnership(dependencies, true);
  return outcome;
}

/** Finishes unfinished purchases and refreshes `plus_owned`. Without a verdict it is unchanged. */
export async function syncEntitlement(dependencies: EntitlementDependencies): Promise<void> {
  const { db, clock, purchaseGate } = dependencies;
  const { plus_checked_at: checkedAtMs } = await getSettings(db);
  // The absolute value covers a check that was recorded while the clock was set ahead.
  const isRecheckDue =
    checkedAtMs === null || Math.abs(clock.getNowMs() - checkedAtMs) >= RECHECK_INTERVAL_MS;
  if (!isRecheckDue && !(await purchaseGate.hasUnfinishedPurchase())) return;

  const isOwned = await purchaseGate.isOwned();
  if (isOwned !== null) await saveOwnership(dependencies, isOwned);
}
