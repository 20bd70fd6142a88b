import * as Billing from 'expo-iap';

const PRO_SKU = 'leave_by_pro';

const OUTCOME_OF_ERROR = { 'user-cancelled': 'cancelled', 'deferred-payment': 'pending', pending: 'pending' };

const isPro = purchase => purchase?.productId === PRO_SKU;

/**
 * The PurchaseService over the stores' own billing. `buy` and `restore` resolve to an outcome:
 * 'owned', 'cancelled', 'pending', 'none' or 'error'. `onOwned` stores Pro, and resolves to whether that was saved.
 */
export function createPurchases({ onOwned, hasFamilySharing }) {
    let connection = null;
    let settlePurchase = null;

    function connect() {
        connection ??= Billing.initConnection().then(isConnected => {
            if (!isConnected) { throw new Error('The store refused the connection.'); }
        }).catch(error => {
            connection = null;

            throw error;
        });

        return connection;
    }

    // Pro is saved before the store is told, so a kill in between only repeats the delivery.
    async function deliver(purchase) {
        if (purchase.purchaseState !== 'purchased') { return purchase.purchaseState === 'pending' ? 'pending' : 'error'; }

        if (await onOwned() && !purchase.isAcknowledgedAndroid) {
            await Billing.finishTransaction({ purchase, isConsumable: false }).catch(() => { /* Tried again at the next start. */ });
        }

        return 'owned';
    }

    async function deliverOwned() {
        const outcomes = await Promise.all((await Billing.getAvailablePurchases()).filter(isPro).map(deliver));

        return [ 'owned', 'pending' ].find(outcome => outcomes.includes(outcome)) ?? 'none';
    }

    const outcomeOfError = async ({ code }) => (
        code === 'already-owned' ? deliverOwned().catch(() => 'error') : OUTCOME_OF_ERROR[code] ?? 'error'
    );

    Billing.purchaseUpdatedListener(async purchase => {
        if (isPro(purchase)) {
            const outcome = await deliver(purchase);

            settlePurchase?.(outcome);
        }
    });
    Billing.purchaseErrorListener(async error => settlePurchase?.(await outcomeOfError(error)));

    async function request() {
        await connect();

        const result = await Billing.requestPurchase({ type: 'in-app', request: { apple: { sku: PRO_SKU }, google: { skus: [ PRO_SKU ] } } });
        const purchase = [ result ].flat().find(isPro);

        // Android resolves with nothing both on cancel and on failure; the error listener says which, if it is quick.
        return purchase ? deliver(purchase) : new Promise(resolve => setTimeout(resolve, 1000, 'cancelled'));
    }

    return {
        hasFamilySharing,

        /** The store's own price text; rejects when there is none. */
        async getPrice() {
            await connect();

            const [ product ] = await Billing.fetchProducts({ skus: [ PRO_SKU ], type: 'in-app' });

            if (!product) { throw new Error('The store does not list the product.'); }

            return product.displayPrice;
        },

        buy: () => new Promise(resolve => {
            settlePurchase = resolve;
            request().catch(outcomeOfError).then(resolve);
        }),

        restore: () => connect().then(Billing.restorePurchases).then(deliverOwned).catch(outcomeOfError),

        /** Also finishes any purchase left unacknowledged, which Google would refund after three days. */
        isOwned: () => connect().then(deliverOwned).then(outcome => outcome === 'owned', () => false),
    };
}
