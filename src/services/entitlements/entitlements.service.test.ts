import { expect, it, vi } from 'vitest';
import { createFakeStoreBilling } from '@dev/fakes/storeBilling.fake';
import { createEntitlements } from './entitlements.service';

function createStore(changes) {
  return Object.assign(
    createFakeStoreBilling({ ownsPro: false }),
    { finishTransactions: vi.fn(async () => undefined) },
    changes,
  );
}

it('finishes a verified purchase', async () => {
  const store = createStore();

  await createEntitlements(store).purchasePro();

  expect(store.finishTransactions).toHaveBeenCalledOnce();
});

it('treats an unverified purchase as failed', async () => {
  expect(await createEntitlements(createStore({ mode: 'unverified' })).purchasePro()).toBe(
    'failed',
  );
});

it('owns a pending purchase only once it is approved', async () => {
  const store = createStore({ mode: 'pending' });
  const entitlements = createEntitlements(store);
  await entitlements.purchasePro();
  expect(await entitlements.isPro()).toBe(false);

  store.approvePurchase();

  expect(await entitlements.isPro()).toBe(true);
});

it('does not take another product for Pro', async () => {
  expect(
    await createEntitlements(createStore({ getOwnedProductIds: async () => ['other'] })).isPro(),
  ).toBe(false);
});

it('distinguishes a failed restore from an account without a purchase', async () => {
  expect(await createEntitlements(createStore({ mode: 'fail' })).restore()).toBe('restoreFailed');
});

it('is unavailable without the store module', async () => {
  const { purchasePro, restore, isPro } = createEntitlements(null);

  expect([await purchasePro(), await restore(), await isPro()]).toEqual([
    'unavailable',
    'unavailable',
    false,
  ]);
});
