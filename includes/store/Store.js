import { createStore } from 'zustand/vanilla';

import { entriesOf, readDisk, setAside, writeChanges } from './Disk';
import { EMPTY_DATA } from './Records';
import { settled } from './Settle';

/** `status` is 'closed', 'glimpsed' (part is read, to show only), 'open', 'unreadable' or 'newer' (a later version wrote the data). */
export const store = createStore(() => ({ status: 'closed', data: EMPTY_DATA, hasDamage: false, saveFailed: false }));

let saved = new Map();
let damaged = [];
let queue = Promise.resolve();
let waitingSave = null;

function enqueue(work) {
    queue = queue.then(work);

    return queue;
}

export const currentData = () => store.getState().data;

export const isStoreOpen = () => store.getState().status === 'open';

async function writeAll() {
    waitingSave = null;

    if (!isStoreOpen()) { return false; }

    try {
        for (; damaged.length > 0; damaged.shift()) { await setAside(damaged[0], saved); }

        await writeChanges(currentData(), saved);
        store.setState({ saveFailed: false });
    } catch {
        store.setState({ saveFailed: true });
    }

    return !store.getState().saveFailed;
}

/** Resolves to whether everything changed so far is on disk. What failed stays in memory and is tried again. */
export const save = () => waitingSave ??= enqueue(writeAll);

/** Resolves once the reads and writes queued so far are over. */
export const diskIsIdle = () => queue;

/** Applies `update` to the data at once, and queues the write. Does nothing unless the store is open. */
export function change(update = data => data) {
    if (!isStoreOpen()) { return; }

    const data = settled(update(currentData()), Date.now());

    if (data !== currentData()) {
        store.setState({ data });
        save();
    }
}

/** Reads all but the trip history, which is most of the data and none of the leave-by time. Faults are left for `openStore` to meet. */
export const glimpseStore = () => enqueue(async () => {
    if (store.getState().status !== 'closed') { return; }

    const found = await readDisk({ except: 'trips' }).catch(() => null);

    store.setState({ status: 'glimpsed', data: found?.data ?? EMPTY_DATA });
});

/** Safe to call again, from the app or from background work; resolves to whether the store is open. */
export const openStore = () => enqueue(async () => {
    if (isStoreOpen()) { return true; }

    const found = await readDisk().catch(() => null);

    if (!found || found.isNewer) {
        store.setState({ status: found ? 'newer' : 'unreadable' });

        return false;
    }

    saved = entriesOf(found.data);
    damaged = found.damaged;
    store.setState({ status: 'open', data: settled(found.data, Date.now()), hasDamage: damaged.length > 0 });
    save();

    return true;
});

export const acknowledgeDamage = () => store.setState({ hasDamage: false });
