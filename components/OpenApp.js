import { useMemo, useState } from 'react';

import { QueryClientProvider } from '@tanstack/react-query';
import { PaperProvider } from 'react-native-paper';

import { createQueryClient } from '../includes/hooks/Queries';
import { useHidesSplash } from '../includes/hooks/useHidesSplash';
import { useUpkeep } from '../includes/hooks/useUpkeep';
import { paperLook } from '../includes/PaperLook';
import { usePalette } from '../includes/Theme';
import Navigation from './Navigation';
import { Glyph } from './ui/Icon';
import Toasts from './ui/Toasts';

const PAPER_SETTINGS = { icon: Glyph };

function Upkeep() {
    useUpkeep();

    return null;
}

/** The whole app, once the store is open. */
export default function OpenApp({ startsAtHome }) {
    const [ queryClient ] = useState(createQueryClient);
    const palette = usePalette();
    const theme = useMemo(() => paperLook(palette), [ palette ]);

    useHidesSplash();

    return (
        <QueryClientProvider client={queryClient}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                <Navigation startsAtHome={startsAtHome} />
                <Upkeep />
                <Toasts />
            </PaperProvider>
        </QueryClientProvider>
    );
}
