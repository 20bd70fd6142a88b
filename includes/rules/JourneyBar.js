import { shareLeft } from './Countdown.js';

// A buffer or a journey that exists is never drawn too thin to see.
const THINNEST_SHARE = 0.06;

/** Where the no-buffer time and now fall along leave-by → arrival, as shares of the bar. `nowShare` is null before leave-by. */
export function journeyBarFor({ leaveBy, leaveNoBuffer, arriveAt, bufferMin, travelMin }, now) {
    const bufferShare = bufferMin === 0 ? 0 : Math.min(1 - THINNEST_SHARE, Math.max(THINNEST_SHARE, bufferMin / (bufferMin + travelMin)));
    const passedShare = now < leaveNoBuffer
        ? bufferShare * (1 - shareLeft(leaveBy, leaveNoBuffer, now))
        : 1 - (1 - bufferShare) * shareLeft(leaveNoBuffer, arriveAt, now);

    return { bufferShare, nowShare: now < leaveBy ? null : passedShare };
}
