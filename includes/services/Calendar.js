import * as Calendar from 'expo-calendar';

// iOS marks the user among the attendees; on Android the user is whoever owns the calendar.
async function isDeclined(event, owners) {
    const attendees = await event.getAttendees().catch(() => []);
    const owner = owners.get(event.calendarId);

    return attendees.some(({ status, isCurrentUser, email }) => (
        status === 'declined' && (isCurrentUser || (Boolean(owner) && email?.toLowerCase() === owner))
    ));
}

export const calendar = {
    isPermitted: async () => (await Calendar.getCalendarPermissions()).granted,

    requestPermission: async () => (await Calendar.requestCalendarPermissions()).granted,

    /** Plain copies, because the library's events are native objects. */
    async events(from, to) {
        const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);

        if (calendars.length === 0) { return []; }

        const owners = new Map(calendars.map(({ id, ownerAccount }) => [ id, ownerAccount?.toLowerCase() ]));
        const events = await Calendar.listEvents(calendars, new Date(from), new Date(to));

        return Promise.all(events.map(async event => ({
            id: event.id,
            title: event.title,
            location: event.location,
            startAt: new Date(event.startDate).getTime(),
            allDay: event.allDay,
            isCancelled: event.status === 'cancelled' || event.status === 'canceled',
            isDeclined: Boolean(event.location) && await isDeclined(event, owners),
        })));
    },
};
