import { Platform } from 'react-native';
import type { EntitlementStatus } from '../core/purchase/entitlementClient';
import { createExpoPurchaseGate } from './expoPurchaseGate';

// Only the native module is replaced, so expo-iap's own validation and error decoding run.
const mockListeners = new Set<{ eventName: string; listener: (payload: unknown) => void }>();
const mockStore = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  syncIOS: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  addListener(eventName: string, listener: (payload: unknown) => void) {
    const subscription = { eventName, listener };
    mockListeners.add(subscription);
    return { remove: () => mockListeners.delete(subscription) };
  },
};
jest.mock('../../node_modules/expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockStore;
  },
  getNativeModule: () => mockStore,
}));

const IS_IOS = Platform.OS === 'ios';
const finishPurchase = IS_IOS ? mockStore.finishTransaction : mockStore.acknowledgePurchaseAndroid;
const verify = jest.fn<Promise<EntitlementStatus>, unknown[]>();
let transactionCount = 0;

function createPurchase(overrides: object = {}) {
  // expo-iap drops an iOS event whose transaction it has seen.
  const id = String(++transactionCount);
  return {
    id,
    transactionId: id,
    productId: 'plus',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: false,
    ...(IS_IOS ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
    ...overrides,
  };
}

function createStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

function emitEvent(name: 'purchase-updated' | 'purchase-error', payload: unknown) {
  for (const { eventName, listener } of [...mockListeners])
    if (eventName === name) listener(payload);
}

function completeNextPurchase(purchase = createPurchase()) {
  mockStore.requestPurchase.mockImplementation(async () => {
    emitEvent('purchase-updated', purchase);
    return IS_IOS ? purchase : [purchase];
  });
}

function createGate() {
  return createExpoPurchaseGate({ verify });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockListeners.clear();
  mockStore.initConnection.mockResolvedValue(true);
  mockStore.syncIOS.mockResolvedValue(true);
  mockStore.getAvailableItems.mockResolvedValue([]);
  mockStore.getPendingTransactionsIOS.mockResolvedValue([]);
  verify.mockResolvedValue('owned');
});

describe('getPrice', () => {
  test('returns the price as the store formats it', async () => {
    mockStore.fetchProducts.mockResolvedValue([
      { id: 'plus', platform: Platform.OS, type: 'in-app', displayPrice: '14,99 €' },
    ]);

    expect(await createGate().getPrice()).toBe('14,99 €');
  });

  test('returns null when the store does not list the product', async () => {
    mockStore.fetchProducts.mockResolvedValue([]);

    expect(await createGate().getPrice()).toBeNull();
  });

  test('returns null when the connection fails', async () => {
    mockStore.initConnection.mockRejectedValue(createStoreError('init-connection'));

    expect(await createGate().getPrice()).toBeNull();
  });
});

describe('buy', () => {
  test('verifies once a purchase that is both emitted and returned', async () => {
    completeNextPurchase();

    await createGate().buy();

    expect(verify.mock.calls).toEqual([[{ platform: Platform.OS, purchaseToken: 'token' }]]);
  });

  test.each([
    { status: 'owned', outcome: 'owned', finishCount: 1 },
    { status: 'pending', outcome: 'pending', finishCount: 0 },
    { status: 'not_owned', outcome: 'refused', finishCount: 0 },
    { status: 'unavailable', outcome: 'unverified', finishCount: 0 },
  ] as const)(
    'the verdict $status gives $outcome and finishes $finishCount purchases',
    async ({ status, outcome, finishCount }) => {
      completeNextPurchase();
      verify.mockResolvedValue(status);

      expect(await createGate().buy()).toBe(outcome);
      expect(finishPurchase).toHaveBeenCalledTimes(finishCount);
    },
  );

  test('waits for the event when the request resolves without a purchase', async () => {
    mockStore.requestPurchase.mockImplementation(async () => {
      setTimeout(() => emitEvent('purchase-updated', createPurchase()));
      return IS_IOS ? null : [];
    });

    expect(await createGate().buy()).toBe('owned');
  });

  test('does not send a pending payment to the backend', async () => {
    completeNextPurchase(createPurchase({ purchaseState: 'pending' }));

    expect(await createGate().buy()).toBe('pending');
    expect(verify).not.toHaveBeenCalled();
  });

  test('grants a verified purchase that could not be finished', async () => {
    completeNextPurchase();
    finishPurchase.mockRejectedValue(createStoreError('service-error'));

    expect(await createGate().buy()).toBe('owned');
  });

  describe.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'store_unreachable'],
    ['service-disconnected', 'store_unreachable'],
    ['purchase-error', 'refused'],
  ])('the error %s gives %s', (code, expectedOutcome) => {
    test('when it is emitted', async () => {
      mockStore.requestPurchase.mockImplementation(async () => {
        emitEvent('purchase-error', { code, message: code });
        return IS_IOS ? null : [];
      });

      expect(await createGate().buy()).toBe(expectedOutcome);
    });

    test('when it rejects the request', async () => {
      mockStore.requestPurchase.mockRejectedValue(createStoreError(code));

      expect(await createGate().buy()).toBe(expectedOutcome);
    });
  });

  test('restores a product that is already owned', async () => {
    mockStore.requestPurchase.mockRejectedValue(createStoreError('already-owned'));
    mockStore.getAvailableItems.mockResolvedValue([createPurchase()]);

    expect(await createGate().buy()).toBe('owned');
  });

  test('removes its listeners', async () => {
    completeNextPurchase();

    await createGate().buy();

    expect(mockListeners.size).toBe(0);
  });
});

describe('restore', () => {
  test('ignores other products', async () => {
    mockStore.getAvailableItems.mockResolvedValue([createPurchase({ productId: 'other' })]);

    expect(await createGate().restore()).toBe('nothing_to_restore');
  });

  test('prefers a valid purchase to a refunded one', async () => {
    mockStore.getAvailableItems.mockResolvedValue([createPurchase(), createPurchase()]);
    verify.mockResolvedValueOnce('not_owned');

    expect(await createGate().restore()).toBe('owned');
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['network-error', 'store_unreachable'],
  ])('the error %s gives %s', async (code, expectedOutcome) => {
    (IS_IOS ? mockStore.syncIOS : mockStore.getAvailableItems).mockRejectedValue(
      createStoreError(code),
    );

    expect(await createGate().restore()).toBe(expectedOutcome);
  });
});

describe('isOwned', () => {
  test('has no verdict and sends nothing when the store lists no purchase', async () => {
    expect(await createGate().isOwned()).toBeNull();
    expect(verify).not.toHaveBeenCalled();
  });

  test.each([
    ['owned', true],
    ['not_owned', false],
    ['pending', null],
    ['unavailable', null],
  ] as const)('the verdict %s gives %s', async (status, expected) => {
    mockStore.getAvailableItems.mockResolvedValue([createPurchase()]);
    verify.mockResolvedValue(status);

    expect(await createGate().isOwned()).toBe(expected);
  });

  test('finishes a purchase without asking for the store account', async () => {
    mockStore.getAvailableItems.mockResolvedValue([createPurchase()]);

    await createGate().isOwned();

    expect(finishPurchase).toHaveBeenCalledTimes(1);
    expect(mockStore.syncIOS).not.toHaveBeenCalled();
  });
});

test.each([true, false])(
  'hasUnfinishedPurchase reports %s as the store does',
  async (isUnfinished) => {
    const purchase = createPurchase(IS_IOS ? {} : { isAcknowledgedAndroid: !isUnfinished });
    mockStore.getAvailableItems.mockResolvedValue([purchase]);
    mockStore.getPendingTransactionsIOS.mockResolvedValue(isUnfinished ? [purchase] : []);

    expect(await createGate().hasUnfinishedPurchase()).toBe(isUnfinished);
  },
);

test('a subscriber hears of a purchase outside buy only', async () => {
  const gate = createGate();
  const listener = jest.fn();
  gate.subscribeToPurchases(listener);
  completeNextPurchase();
  await gate.buy();

  emitEvent('purchase-updated', createPurchase());

  expect(listener).toHaveBeenCalledTimes(1);
});
