import { configureFonts } from 'react-native-paper';
// Paper's Babel plugin has no entry for these two, and would load the whole library for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

import { PALETTES } from './Palette';
import { FONTS } from './Theme';

export function paperLook(palette) {
    const { background, surface, fill, outline, text, muted, primary, onPrimary, scrim, tones } = palette;
    const material = palette === PALETTES.dark ? MD3DarkTheme : MD3LightTheme;

    return {
        ...material,
        fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
        colors: {
            ...material.colors,
            primary,
            onPrimary,
            background,
            surface,
            outline,
            onSurface: text,
            onSurfaceVariant: muted,
            surfaceVariant: fill,
            primaryContainer: tones.calm.fill,
            onPrimaryContainer: tones.calm.text,
            secondaryContainer: tones.calm.fill,
            tertiaryContainer: tones.calm.fill,
            error: tones.late.text,
            backdrop: scrim,
            elevation: { ...material.colors.elevation, level3: surface },
        },
    };
}
