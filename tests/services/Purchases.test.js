import * as Billing from 'expo-iap';

import { createPurchases } from '../../includes/services/Purchases';

jest.mock('expo-iap', () => Object.fromEntries([
    'initConnection', 'fetchProducts', 'requestPurchase', 'finishTransaction', 'restorePurchases', 'getAvailablePurchases',
    'purchaseUpdatedListener', 'purchaseErrorListener',
].map(name => [ name, jest.fn() ])));

const purchase = changes => ({ productId: 'leave_by_pro', purchaseState: 'purchased', ...changes });
const storeError = code => Object.assign(new Error(code), { code });
const announce = (listener, event) => listener.mock.calls[0][0](event);

let onOwned;
let purchases;

beforeEach(() => {
    jest.resetAllMocks();
    Billing.initConnection.mockResolvedValue(true);
    Billing.finishTransaction.mockResolvedValue();
    Billing.getAvailablePurchases.mockResolvedValue([]);
    onOwned = jest.fn(async () => true);
    purchases = createPurchases({ onOwned });
});

async function buy() {
    const outcome = purchases.buy();

    await jest.advanceTimersByTimeAsync(5000);

    return outcome;
}

test('the price is the store\'s, and an empty listing is a failure', async () => {
    Billing.fetchProducts.mockResolvedValueOnce([ { displayPrice: '4,99 €' } ]).mockResolvedValueOnce([]);

    expect(await purchases.getPrice()).toBe('4,99 €');
    await expect(purchases.getPrice()).rejects.toThrow();
});

test('a purchase is saved before it is finished', async () => {
    Billing.requestPurchase.mockResolvedValue(purchase());

    expect(await buy()).toBe('owned');
    expect(Billing.requestPurchase).toHaveBeenCalledWith({ type: 'in-app', request: { apple: { sku: 'leave_by_pro' }, google: { skus: [ 'leave_by_pro' ] } } });
    expect(onOwned.mock.invocationCallOrder[0]).toBeLessThan(Billing.finishTransaction.mock.invocationCallOrder[0]);
});

test('a purchase that could not be saved is left unfinished, to be delivered again', async () => {
    Billing.requestPurchase.mockResolvedValue([ purchase() ]);
    onOwned.mockResolvedValue(false);

    expect(await buy()).toBe('owned');
    expect(Billing.finishTransaction).not.toHaveBeenCalled();
});

test.each([
    [ 'cancel on iOS', () => Promise.reject(storeError('user-cancelled')), 'cancelled' ],
    [ 'cancel on Android', async () => [], 'cancelled' ],
    [ 'Ask to Buy', () => Promise.reject(storeError('deferred-payment')), 'pending' ],
    [ 'a pending payment on Android', async () => [ purchase({ purchaseState: 'pending' }) ], 'pending' ],
    [ 'a network error', () => Promise.reject(storeError('network-error')), 'error' ],
    [ 'an error that only the listener hears', async () => announce(Billing.purchaseErrorListener, storeError('service-error')) && [], 'error' ],
])('%s unlocks nothing', async (_, reply, outcome) => {
    Billing.requestPurchase.mockImplementation(reply);

    expect(await buy()).toBe(outcome);
    expect(onOwned).not.toHaveBeenCalled();
});

test('"already owned" is a restore', async () => {
    Billing.requestPurchase.mockRejectedValue(storeError('already-owned'));
    Billing.getAvailablePurchases.mockResolvedValue([ purchase() ]);

    expect(await buy()).toBe('owned');
});

test('an approval that arrives later unlocks Pro, and another product does not', async () => {
    await announce(Billing.purchaseUpdatedListener, purchase({ productId: 'other' }));
    expect(onOwned).not.toHaveBeenCalled();

    await announce(Billing.purchaseUpdatedListener, purchase());
    expect(onOwned).toHaveBeenCalledTimes(1);
});

test('restore finds nothing, then a family-shared purchase', async () => {
    expect(await purchases.restore()).toBe('none');

    Billing.getAvailablePurchases.mockResolvedValue([ purchase({ ownershipTypeIOS: 'FAMILY_SHARED' }) ]);

    expect(await purchases.restore()).toBe('owned');
    expect(Billing.restorePurchases).toHaveBeenCalledTimes(2);
});

test('an unreachable store changes nothing, and is tried again next time', async () => {
    Billing.initConnection.mockRejectedValueOnce(storeError('init-connection'));
    Billing.getAvailablePurchases.mockResolvedValue([ purchase() ]);

    expect(await purchases.restore()).toBe('error');
    expect(onOwned).not.toHaveBeenCalled();
    expect(await purchases.restore()).toBe('owned');
});

test.each([ [ false, 1 ], [ true, 0 ] ])('at start, a purchase with acknowledgement %s is finished %i times', async (isAcknowledgedAndroid, times) => {
    Billing.getAvailablePurchases.mockResolvedValue([ purchase({ isAcknowledgedAndroid }) ]);

    expect(await purchases.isOwned()).toBe(true);
    expect(Billing.finishTransaction).toHaveBeenCalledTimes(times);
});
