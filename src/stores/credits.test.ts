import { FRESH_QUOTA } from '../../test/support/scripted-supabase';

const PACK = { store: 'google', productId: 'pack5', receipt: 'receipt' };
const WITH_PACK = { ...FRESH_QUOTA, packCredits: 5 };

/** The stores of a new launch, between a store and a server that do as they should until told otherwise. */
function launch() {
  jest.resetModules();
  const secrets = new Map<string, string>();
  let codes = 0;
  const purchases = {
    quota: jest.fn().mockResolvedValue(FRESH_QUOTA),
    verify: jest.fn().mockResolvedValue({ outcome: 'granted', quota: WITH_PACK }),
    recoveryCode: jest.fn(async () => `code ${++codes}`),
    recover: jest.fn().mockResolvedValue({ moved: 5, quota: WITH_PACK }),
  };
  const backend = {
    purchases,
    anonId: jest.fn().mockResolvedValue('first id'),
    quota: jest.fn().mockResolvedValue(FRESH_QUOTA),
    flags: jest.fn().mockResolvedValue({ generationEnabled: true }),
  };
  const billing = {
    buy: jest.fn().mockResolvedValue({ status: 'paid', purchase: PACK }),
    unfinished: jest.fn().mockResolvedValue([]),
    subscriptions: jest.fn().mockResolvedValue([{ ...PACK, productId: 'plus' }]),
    finish: jest.fn().mockResolvedValue(undefined),
  };
  jest.doMock('@/config/settings', () => ({ BACKEND_SETTINGS: {} }));
  jest.doMock('@/services/backend', () => ({ loadBackend: async () => backend }));
  jest.doMock('@/services/billing/adapter', () => ({ billing }));
  jest.doMock('@/services/network', () => ({}));
  jest.doMock('@/services/key-value-store', () => ({ keyValueStore: { setItem() {} } }));
  jest.doMock('@/services/keychain', () => ({
    keychain: {
      read: async (name: string) => secrets.get(name),
      write: async (name: string, value: string) => secrets.set(name, value),
    },
  }));

  const { AppError } = jest.requireActual('@/types/failure');
  const stores = ['./profile', './quota', './purchase', './plus', './recovery'].map((path) =>
    jest.requireActual(path),
  );
  return Object.assign(
    { backend, purchases, billing, failure: (kind: string) => new AppError({ kind }) },
    ...stores,
  );
}

describe('buying', () => {
  test('a double tap pays once', async () => {
    const { usePurchase, useQuota, billing } = launch();
    await Promise.all([usePurchase.getState().buy(), usePurchase.getState().buy()]);
    expect(billing.buy).toHaveBeenCalledTimes(1);
    expect(billing.finish).toHaveBeenCalledWith(PACK);
    expect(useQuota.getState().quota).toEqual(WITH_PACK);
  });

  test('nobody is asked to pay while the server is out of reach', async () => {
    const { usePurchase, purchases, billing, failure } = launch();
    purchases.quota.mockRejectedValue(failure('unreachable'));
    await usePurchase.getState().buy();
    expect(usePurchase.getState().step).toBe('unreachable');
    expect(billing.buy).not.toHaveBeenCalled();
  });

  test('an unconfirmed pack is never sold again, and is delivered even if the store has stopped listing it', async () => {
    const { usePurchase, purchases, billing, failure } = launch();
    purchases.verify
      .mockRejectedValueOnce(failure('unreachable'))
      .mockRejectedValueOnce(failure('serverError'));
    await usePurchase.getState().buy();
    await usePurchase.getState().buy();
    expect(usePurchase.getState().step).toBe('unconfirmed');
    expect(billing.finish).not.toHaveBeenCalled();

    expect(await usePurchase.getState().replay()).toBe(true);
    expect(await usePurchase.getState().replay()).toBe(false);
    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  test('a refused receipt is left unfinished, and does not bar the next purchase', async () => {
    const { usePurchase, purchases, billing, failure } = launch();
    billing.unfinished.mockResolvedValue([{ ...PACK, receipt: 'refused' }]);
    purchases.verify.mockRejectedValueOnce(failure('receiptRefused'));
    await usePurchase.getState().buy();
    expect(usePurchase.getState().step).toBe('added');
    expect(billing.finish.mock.calls).toEqual([[PACK]]);
  });
});

describe('the recovery code', () => {
  test('is asked for once, and shown again from the keychain', async () => {
    const { useQuota, purchases, recoveryCode, tendRecoveryCode } = launch();
    useQuota.getState().accept(WITH_PACK);
    await tendRecoveryCode();
    expect(purchases.recoveryCode).toHaveBeenCalled();
    expect(await recoveryCode()).toBe('code 1');
  });

  test('does not pull back a pack that was moved to another phone', async () => {
    const { useQuota, backend, purchases, recoveryCode, tendRecoveryCode } = launch();
    await recoveryCode();
    useQuota.getState().accept(FRESH_QUOTA);
    await tendRecoveryCode();
    backend.anonId.mockResolvedValue('second id');
    await tendRecoveryCode();
    expect(purchases.recover).not.toHaveBeenCalled();
    expect(await recoveryCode()).toBe('code 2');
  });

  test('is kept until it has carried the pack over to a new id', async () => {
    const { useQuota, backend, purchases, failure, recoveryCode, tendRecoveryCode } = launch();
    await recoveryCode();
    backend.anonId.mockResolvedValue('second id');
    purchases.recover.mockRejectedValueOnce(failure('unreachable'));
    await expect(tendRecoveryCode()).rejects.toThrow('unreachable');

    await tendRecoveryCode();
    await tendRecoveryCode();
    expect(purchases.recover.mock.calls).toEqual([['code 1'], ['code 1']]);
    expect(useQuota.getState().quota).toEqual(WITH_PACK);
  });
});

describe('the balance', () => {
  test('a slow refresh does not undo a newer balance', async () => {
    const { useQuota, useProfile, backend } = launch();
    useProfile.getState().giveConsent();
    backend.quota.mockImplementation(async () => {
      useQuota.getState().accept(WITH_PACK);
      return FRESH_QUOTA;
    });
    await useQuota.getState().refresh();
    expect(useQuota.getState().quota).toEqual(WITH_PACK);
    expect(useProfile.getState().anonId).toBe('first id');
  });

  test('Plus is renewed unasked once its verified period has run out, and only then', async () => {
    const { useQuota, purchases, renewPlus } = launch();
    const renewed = { ...FRESH_QUOTA, plusActive: true, plusExpiresAt: '2027-02-01T00:00:00Z' };
    purchases.verify.mockResolvedValue({ outcome: 'plusActive', quota: renewed });
    for (const quota of [FRESH_QUOTA, renewed, { ...renewed, plusActive: false }]) {
      useQuota.getState().accept(quota);
      await renewPlus();
    }
    expect(purchases.verify).toHaveBeenCalledTimes(1);
    expect(useQuota.getState().quota).toEqual(renewed);
  });
});
