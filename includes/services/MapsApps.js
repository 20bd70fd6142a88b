import * as Linking from 'expo-linking';

/** `apps` lists the maps apps on offer, the platform's own first. */
export const createHandoff = apps => ({ apps, open: link => Linking.openURL(link) });
