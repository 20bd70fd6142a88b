import * as fc from 'fast-check';

import { countdownDigits, shareLeft } from '../../includes/rules/Countdown';
import { nearestFirst } from '../../includes/rules/Distance';
import { handoffLink } from '../../includes/rules/Handoff';
import { journeyBarFor } from '../../includes/rules/JourneyBar';
import { suggestionsFrom } from '../../includes/rules/Suggestions';
import { typicalRange } from '../../includes/rules/TypicalRange';
import ranges from '../fixtures/typical-range.json';
import { at, GYM, HOME, OFFICE } from '../support/Examples';

test.each(ranges)('typical range: $about', ({ durations, expect: expected }) => {
    expect(typicalRange(durations)).toEqual(expected);
});

test.each([
    [ '07:56', '20:00' ], [ '08:15:59', '00:01' ], [ '08:16', '00:00' ], [ '08:16:59', '00:00' ], [ '08:18:05', '+02:05' ], [ '07:15:59', '1:00:01' ],
])('at %s the countdown to 08:16 reads %s', (time, digits) => {
    expect(countdownDigits(at('08:16'), at(time))).toBe(digits);
});

test('no clock gives a negative, overfull or NaN ring', () => {
    const instant = fc.oneof(fc.nat(3), fc.maxSafeNat());

    fc.assert(fc.property(instant, instant, instant, (start, end, now) => shareLeft(start, end, now) >= 0 && shareLeft(start, end, now) <= 1));
});

test('the bar\'s marker is in the buffer while late, and in the travel after that', () => {
    const outlook = { leaveBy: at('08:16'), leaveNoBuffer: at('08:26'), arriveAt: at('08:56'), bufferMin: 10, travelMin: 30 };

    expect([ '08:15', '08:16', '08:21', '08:41', '09:30' ].map(time => journeyBarFor(outlook, at(time)).nowShare)).toEqual([ null, 0, 0.125, 0.625, 1 ]);
});

test('candidates come nearest first, with their distance', () => {
    expect(nearestFirst([ GYM, OFFICE ], HOME).map(({ label, distanceM }) => [ label, Math.round(distanceM / 1000) ]))
        .toEqual([ [ OFFICE.label, 8 ], [ GYM.label, 27 ] ]);
});

test.each([
    [ 'apple', 'transit', 'https://maps.apple.com/?daddr=40.760000,-73.920000&dirflg=r' ],
    [ 'apple', 'bike', 'https://maps.apple.com/directions?destination=40.760000,-73.920000&mode=cycling' ],
    [ 'google', 'bike', 'https://www.google.com/maps/dir/?api=1&destination=40.760000,-73.920000&travelmode=bicycling' ],
    [ 'waze', 'drive', 'https://waze.com/ul?ll=40.760000,-73.920000&navigate=yes' ],
    [ 'waze', 'walk', 'https://maps.apple.com/?daddr=40.760000,-73.920000&dirflg=w' ],
    [ '', 'drive', 'https://maps.apple.com/?daddr=40.760000,-73.920000&dirflg=d' ],
])('hand-off to "%s" by %s', (preferred, mode, link) => {
    expect(handoffLink({ preferred, offered: [ 'apple', 'google', 'waze' ], destination: OFFICE, mode })).toBe(link);
});

test('only coming, attended, timed events within a week are suggested', () => {
    const event = (id, changes) => ({ id, title: id, location: '27 Wrenfield Avenue', startAt: at('10:00', 9), ...changes });
    const events = [
        event('later', { startAt: at('10:00', 12) }),
        event('sooner'),
        event('sooner'),
        event('all day', { allDay: true }),
        event('cancelled', { isCancelled: true }),
        event('declined', { isDeclined: true }),
        event('started', { startAt: at('07:00') }),
        event('next week', { startAt: at('10:00', 16) }),
        event('no place', { location: null }),
    ];

    expect(suggestionsFrom(events, at('07:30')).map(({ title }) => title)).toEqual([ 'sooner', 'later' ]);
});
