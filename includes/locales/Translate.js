import dayjs from 'dayjs';
import 'dayjs/locale/es';
import { I18n } from 'i18n-js';

import { fillSlots } from '../rules/Labels';
import en from './en';
import es from './es';

const LANGUAGES = { en, es };

const i18n = new I18n(LANGUAGES, { defaultLocale: 'en', enableFallback: true });

// The library fills slots one after another, so a commute named "%{time}" would be filled too.
i18n.interpolate = (_, template, values) => fillSlots(template, values);

let region;
let words;

export const t = (key, values) => i18n.t(key, values);

export const currentRegion = () => region;

/** Templates rather than finished text, because the iPhone widget fills them in with no app running. */
export const widgetWords = () => words;

export const calendarWords = () => words.calendar;

/** Called at start-up, with the phone's preferred `languages`, `hour12` and `usesMiles`. */
export function setRegion({ languages, hour12, usesMiles }) {
    const language = languages.find(code => Object.hasOwn(LANGUAGES, code)) ?? 'en';
    const { appName, clock, widget, freshness, pair, phase, standing, missing, reasons } = LANGUAGES[language];
    const sunday = dayjs(new Date(2023, 0, 1, 12)).locale(language);
    const names = (count, unit, format) => Array.from({ length: count }, (_, index) => sunday.add(index, unit).format(format).replace('.', ''));

    i18n.locale = language;
    region = { language, usesMiles, longWeekdays: names(7, 'day', 'dddd') };
    words = {
        appName,
        calendar: { ...clock, hour12, weekdays: names(7, 'day', 'ddd'), months: names(12, 'month', 'MMM') },
        live: freshness.live,
        aging: freshness.aging,
        computed: freshness.computed,
        buffer: pair.buffer,
        noBuffer: pair.noBuffer,
        noMargin: pair.noMargin,
        leaveBy: phase.ahead,
        leaveNow: phase.now,
        unlikely: phase.unlikely,
        onTheWay: standing.onTheWay,
        done: standing.done,
        missing,
        reasons,
        ...widget,
    };
}
