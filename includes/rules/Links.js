export const HOME_LINK = 'leaveby://home';
export const UPGRADE_LINK = 'leaveby://upgrade';
export const COUNTDOWN_LINK = 'leaveby://countdown';

export const commuteLink = commuteId => `leaveby://commute/${encodeURIComponent(commuteId)}`;

/** The screens to stack for a link, or for a plain launch when `link` is null. Anything unknown lands on Home. */
export function screensFor(link, data) {
    const home = { name: 'Home' };
    const commute = Object.values(data.commutes).find(({ id }) => commuteLink(id) === link);

    if (commute) { return [ home, { name: 'Detail', params: { commuteId: commute.id } } ]; }
    if (link === UPGRADE_LINK) { return [ home, { name: 'Upgrade' } ]; }
    if (data.departure && (link === null || link === COUNTDOWN_LINK)) { return [ home, { name: 'Countdown' } ]; }

    return data.settings.onboarded || Object.keys(data.commutes).length > 0 ? [ home ] : [ { name: 'Onboarding' } ];
}
