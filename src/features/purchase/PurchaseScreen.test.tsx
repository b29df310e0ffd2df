import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { reopenApp } from '../../../test/support/setAppState';
import { updateSettings } from '../../core/settings/settings';

const OWNED_TEXT = 'Thank you. There is nothing more to pay.';

async function pressBuy() {
  await fireEvent.press(await screen.findByLabelText('Buy Plus · £14.99'));
}

test('a purchase at the store’s price unlocks Plus', async () => {
  await renderApp(await createTestServices(), '/purchase');

  await pressBuy();

  expect(await screen.findByText(OWNED_TEXT)).toBeOnTheScreen();
});

test.each([
  ['pending', 'Waiting for the store'],
  ['unverified', 'Purchase not confirmed yet'],
  ['refused', 'The purchase did not go through'],
  ['store_unreachable', 'The store could not be reached'],
] as const)('the outcome %s is explained', async (outcome, expectedText) => {
  const services = await createTestServices();
  services.purchaseGate.setBuyOutcome(outcome);
  await renderApp(services, '/purchase');

  await pressBuy();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a pending purchase unlocks Plus when the store completes it', async () => {
  const services = await createTestServices();
  services.purchaseGate.setBuyOutcome('pending');
  await renderApp(services, '/purchase');
  await pressBuy();
  await screen.findByText('Waiting for the store');

  await act(() => services.purchaseGate.completePendingPurchase());

  expect(await screen.findByText(OWNED_TEXT)).toBeOnTheScreen();
});

test('an unverified purchase unlocks Plus on a later foreground', async () => {
  const services = await createTestServices();
  services.purchaseGate.setBuyOutcome('unverified');
  await renderApp(services, '/purchase');
  await pressBuy();
  await screen.findByText('Purchase not confirmed yet');
  services.purchaseGate.setOwned(true);

  await reopenApp();

  expect(await screen.findByText(OWNED_TEXT)).toBeOnTheScreen();
});

test('the price can be requested again after the store was unreachable', async () => {
  const services = await createTestServices();
  services.purchaseGate.setPrice(null);
  await renderApp(services, '/purchase');
  await screen.findByText('The store could not be reached');
  services.purchaseGate.setPrice('9,99 €');

  await fireEvent.press(screen.getByLabelText('Try again'));

  expect(await screen.findByText('Buy Plus · 9,99 €')).toBeOnTheScreen();
});

test('Settings says when there is no purchase to restore', async () => {
  await renderApp(await createTestServices(), '/settings');

  await fireEvent.press(await screen.findByText('Restore purchase'));

  expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
});

describe('a gated action', () => {
  async function tapLockedFileType() {
    const services = await createTestServices();
    services.documentPicker.setNextResult([{ name: 'Ticket.pdf', content: 'ticket' }]);
    await renderApp(services, '/composer');
    await fireEvent.press(await screen.findByLabelText('File, needs Plus'));
    return services;
  }

  test('continues after the purchase', async () => {
    await tapLockedFileType();

    await pressBuy();

    expect(await screen.findByText('Ticket.pdf')).toBeOnTheScreen();
  });

  test('is dropped when the sheet is closed, even if Plus arrives later', async () => {
    const { db } = await tapLockedFileType();
    await fireEvent.press(await screen.findByLabelText('Close'));
    await screen.findByLabelText('File, needs Plus');

    await act(() => updateSettings(db, { plus_owned: 1 }));

    await screen.findByLabelText('File');
    await expect(waitFor(() => screen.getByText('Ticket.pdf'), { timeout: 500 })).rejects.toThrow();
  });
});
