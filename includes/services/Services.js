/**
 * The outside world: routing, purchases, location, calendar, alerts, handoff, links, device, widgets and lockScreen.
 * Filled once, by the platform's Setup file.
 */
export const services = {};

export const installServices = chosen => Object.assign(services, chosen);
