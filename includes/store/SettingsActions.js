import { dequal } from 'dequal/lite';

import { suggestionKey } from '../rules/Suggestions';
import { allows } from '../rules/Tier';
import { toIso } from '../rules/Time';
import { eraseSetAside } from './Disk';
import { EMPTY_DATA } from './Records';
import { acknowledgeDamage, change, currentData, save, store } from './Store';
import { refused, withoutRecords, withRecord } from './Tables';

const mergeSettings = changes => change(data => ({ ...data, settings: { ...data.settings, ...changes } }));

/** Pro is not a setting to be changed here: only `grantPro` gives it. */
export function updateSettings({ isPro, proVerifiedAt, ...changes }) {
    if (changes.calendarEnabled && !allows(currentData(), 'calendar')) { return refused('needsPro'); }

    mergeSettings(changes);

    return { ok: true };
}

/** Resolves to whether it reached the disk. */
export function grantPro() {
    mergeSettings({ isPro: true, proVerifiedAt: toIso(Date.now()) });

    return save();
}

/** Remembers 'accepted' or 'dismissed', and forgets events that have started. */
export const decideSuggestion = (suggestion, status) => change(data => {
    const started = Object.keys(data.suggestions).filter(key => Date.parse(data.suggestions[key].start) < Date.now());

    return withRecord(withoutRecords(data, 'suggestions', started), 'suggestions', suggestionKey(suggestion), { ...suggestion, status });
});

export function chooseWidgetCommute(widgetId, commuteId) {
    if (!allows(currentData(), 'widgetPerCommute')) { return refused('needsPro'); }

    change(data => withRecord(data, 'widgets', widgetId, commuteId));

    return { ok: true };
}

export const forgetWidget = widgetId => change(data => withoutRecords(data, 'widgets', [ String(widgetId) ]));

export const storeAlertLog = alerts => change(data => (dequal(alerts, data.alerts) ? data : { ...data, alerts }));

/** Everything goes except the purchase. Resolves to whether the disk is clear. */
export async function deleteAllData() {
    change(({ settings: { isPro, proVerifiedAt } }) => (
        { ...EMPTY_DATA, settings: { ...EMPTY_DATA.settings, isPro, proVerifiedAt, onboarded: true } }
    ));
    acknowledgeDamage();

    await save();
    await eraseSetAside().catch(() => store.setState({ saveFailed: true }));

    return !store.getState().saveFailed;
}
