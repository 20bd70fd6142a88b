import { useEffect, useState } from 'react';

import { HOME_LINK, screensFor } from '../rules/Links';
import { services } from '../services/Services';
import { currentData } from '../store/Store';
import { refreshCommutes } from '../sync/Refresh';

const FORM_SCREENS = [ 'Editor', 'PlaceEditor' ];

function follow(link, navigation) {
    const routes = screensFor(link, currentData());
    const { name, params } = routes.at(-1);

    // A form stays underneath, so that nothing typed is lost.
    if (navigation.getRootState().routes.some(route => FORM_SCREENS.includes(route.name))) {
        if (routes.length > 1) { navigation.navigate(name, params); }
    } else {
        navigation.reset({ routes });
    }

    if (params?.commuteId) { refreshCommutes({ ids: [ params.commuteId ] }); }
}

/** Gives the screens to open on, and follows later taps on widgets and alerts. */
export function useLinks(navigation, startsAtHome) {
    const [ initialRoutes ] = useState(() => screensFor(startsAtHome ? HOME_LINK : services.links.takeInitial(), currentData()));

    useEffect(() => services.links.subscribe(link => navigation.isReady() && follow(link, navigation)), [ navigation ]);

    return initialRoutes;
}
