// SCAFFOLD
import type { PurchaseGate } from '../../src/core/purchase/purchaseGate';
import type { FakeDependencies } from './fakeDependencies';

export type FakePurchaseGate = PurchaseGate;

export function createFakePurchaseGate(_dependencies: FakeDependencies): FakePurchaseGate {
  return {} as FakePurchaseGate;
}
