import { Platform } from 'react-native';

import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

import { PALETTES } from './Palette';

export const GUTTER_PX = 24;
export const GAP_PX = 12;
export const TARGET_PX = 48;
export const RADIUS_PX = { card: 28, row: 18, badge: 10, pill: 999 };

// iOS knows an embedded font by its PostScript name, Android by its file name.
const figtree = (weight, style) => Platform.select({
    ios: `Figtree-${style}`,
    android: `Figtree_${weight}${style}`,
    default: `Figtree-${style}, system-ui, sans-serif`,
});

export const FONTS = { regular: figtree(500, 'Medium'), bold: figtree(700, 'Bold'), heavy: figtree(800, 'ExtraBold') };

function themesFor(scheme) {
    const palette = PALETTES[scheme];
    const { background, surface, fill, outline, text, muted, primary, onPrimary, scrim, tones } = palette;
    const [ material, navigation ] = scheme === 'dark' ? [ MD3DarkTheme, DarkTheme ] : [ MD3LightTheme, DefaultTheme ];

    return {
        paper: {
            ...material,
            palette,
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
        },
        navigation: { ...navigation, colors: { ...navigation.colors, primary, background, card: background, text, border: outline } },
    };
}

export const THEMES = { light: themesFor('light'), dark: themesFor('dark') };

export const usePalette = () => useTheme().palette;
