import { t } from '../locales/Translate';
import { smallPrint, timeText } from '../locales/Wording';
import { planAlerts } from '../rules/Alerts';
import { commuteLink } from '../rules/Links';
import { isLate } from '../rules/Outlook';
import { services } from '../services/Services';
import { storeAlertLog } from '../store/SettingsActions';
import { currentData, save } from '../store/Store';

/** The text is fixed when scheduled, so it is written as of the moment it fires. */
function notificationFor({ id, commute, fireAt, outlook }) {
    const title = t(isLate(outlook) ? 'alert.late' : 'alert.title', { time: timeText(outlook.leaveBy) });
    const body = `${commute.name} · ${smallPrint(outlook, fireAt)}`;

    return { id, title, body, fireAt, link: commuteLink(commute.id), stamp: [ fireAt, title, body ].join('|') };
}

/**
 * Cancels, then stores the log, then schedules: wherever the app is killed, no alert can fire twice.
 * `renew` schedules everything afresh, which Android needs after exact alarms are allowed.
 */
export async function syncAlerts({ renew }) {
    const { alerts } = services;
    const pending = await alerts.pending();
    const plan = planAlerts(currentData(), Date.now());

    const wanted = new Map(plan.scheduled.map(alert => [ alert.id, notificationFor(alert) ]));
    const outdated = pending.filter(({ id, stamp }) => wanted.get(id)?.stamp !== stamp && !plan.passedIds.includes(id));
    const inPlace = new Set(renew ? [] : pending.filter(({ id, stamp }) => wanted.get(id)?.stamp === stamp).map(({ id }) => id));

    await Promise.all(outdated.map(({ id }) => alerts.cancel(id)));

    storeAlertLog(plan.log);
    await save();

    const due = [ ...plan.immediate.map(notificationFor), ...[ ...wanted.values() ].filter(({ id }) => !inPlace.has(id)) ];

    await Promise.all(due.map(alerts.schedule));
}
