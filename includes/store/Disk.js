import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_DATA, TABLES } from './Records';

const FORMAT = 1;
const PREFIX = 'leaveby/';
const ASIDE_PREFIX = 'leaveby-unreadable/';

// What these tables point to must outlive them, so they are removed before anything else is written.
const REMOVED_FIRST = [ 'estimates', 'trips', 'commutes' ];

const wrap = value => JSON.stringify({ format: FORMAT, value });

function unwrap(text) {
    try {
        return JSON.parse(text) ?? {};
    } catch {
        return {};
    }
}

function addressOf(key) {
    const [ table, id ] = key.slice(PREFIX.length).split('/');
    const isKnown = Object.hasOwn(TABLES, table) && Boolean(TABLES[table].keyed) === Boolean(id);

    return isKnown ? { table, id } : null;
}

/** Storage key → value, in writing order. Values are compared by identity to find what changed. */
export function entriesOf(data) {
    const entries = new Map();

    for (const [ table, { keyed } ] of Object.entries(TABLES)) {
        if (keyed) {
            Object.entries(data[table]).forEach(([ id, value ]) => entries.set(`${PREFIX}${table}/${id}`, value));
        } else if (data[table] !== EMPTY_DATA[table]) {
            entries.set(PREFIX + table, data[table]);
        }
    }

    return entries;
}

/**
 * Reads every table `except` the one named, or rejects: a failed read must never look like an empty store.
 * Gives { isNewer } for a later format, otherwise { data, damaged }, where `damaged` lists the [ key, text ] not read whole.
 */
export async function readDisk({ except } = {}) {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX) && !(except && addressOf(key)?.table === except));
    const data = { ...EMPTY_DATA, places: {}, trips: {}, commutes: {}, estimates: {} };
    const damaged = [];

    for (const [ key, text ] of await AsyncStorage.multiGet(keys)) {
        const { format, value } = unwrap(text);

        if (typeof format === 'number' && format > FORMAT) { return { isNewer: true }; }

        const address = addressOf(key);
        const readable = address && format === FORMAT ? TABLES[address.table].read(value) : undefined;

        if (readable === undefined || readable !== value) { damaged.push([ key, text ]); }
        if (readable === undefined) { continue; }

        if (address.id) {
            data[address.table][address.id] = readable;
        } else {
            data[address.table] = readable;
        }
    }

    return { data, damaged };
}

/** Copies a damaged entry out of the way, and only then lets go of the original. */
export async function setAside([ key, text ], saved) {
    await AsyncStorage.setItem(`${ASIDE_PREFIX}${Date.now()}/${key}`, text ?? '');
    await (saved.has(key) ? AsyncStorage.setItem(key, wrap(saved.get(key))) : AsyncStorage.removeItem(key));
}

export async function eraseSetAside() {
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(key => key.startsWith(ASIDE_PREFIX)));
}

/**
 * Brings the disk, which `saved` mirrors, up to `data`. Entries go one at a time, because multiSet is not atomic on iOS,
 * and in an order that leaves a store which opens wherever the app is killed.
 */
export async function writeChanges(data, saved) {
    const wanted = entriesOf(data);

    async function removeFrom(tables) {
        const unwanted = [ ...saved.keys() ].filter(key => !wanted.has(key));

        for (const key of tables.flatMap(table => unwanted.filter(each => addressOf(each).table === table))) {
            await AsyncStorage.removeItem(key);
            saved.delete(key);
        }
    }

    await removeFrom(REMOVED_FIRST);

    for (const [ key, value ] of wanted) {
        if (saved.get(key) !== value) {
            await AsyncStorage.setItem(key, wrap(value));
            saved.set(key, value);
        }
    }

    await removeFrom(Object.keys(TABLES));
}
