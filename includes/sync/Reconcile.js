import { dequal } from 'dequal/lite';

import { widgetWords } from '../locales/Translate';
import { services } from '../services/Services';
import { change, currentData, isStoreOpen, store } from '../store/Store';
import { syncAlerts } from './AlertSync';
import { lockScreenCard } from './LockScreenCard';

// Lets a held stepper, or a refresh of many commutes, count as one change.
const GATHER_MS = 250;

// Per service, what it was last given.
const shown = new WeakMap();

let queue = Promise.resolve();

async function showIfChanged(surface, content) {
    if (shown.has(surface) && dequal(shown.get(surface), content)) { return; }

    await surface.show(content);
    shown.set(surface, content);
}

/**
 * The one step that makes widgets, the Lock Screen and alerts match the store.
 * One that fails holds up no other, and is tried again next time. Resolves to whether all succeeded.
 */
export function reconcile({ renew = false } = {}) {
    queue = queue.then(async () => {
        if (!isStoreOpen()) { return false; }

        change();

        const steps = [
            () => showIfChanged(services.widgets, services.widgets.snapshotOf(currentData(), widgetWords(), Date.now())),
            () => showIfChanged(services.lockScreen, lockScreenCard(currentData(), Date.now())),
            () => syncAlerts({ renew }),
        ];

        return (await Promise.allSettled(steps.map(async step => step()))).every(({ status }) => status === 'fulfilled');
    });

    return queue;
}

/** Reconciles now, with `firstOptions`, and after every change, until the returned function is called. */
export function followStore(firstOptions) {
    let timer = null;

    function reconcileSoon(options) {
        timer ??= setTimeout(() => {
            timer = null;
            reconcile(options);
        }, GATHER_MS);
    }

    const unsubscribe = store.subscribe(({ data }, before) => data !== before.data && reconcileSoon());

    reconcileSoon(firstOptions);

    return () => {
        unsubscribe();
        clearTimeout(timer);
    };
}
