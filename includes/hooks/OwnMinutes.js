import { services } from '../services/Services';

/** True where the platform offers no travel times, so that the user gives their own. */
export const usesOwnMinutes = () => !services.routing.hasTravelTimes;
