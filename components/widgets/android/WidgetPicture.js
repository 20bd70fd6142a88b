import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { PALETTES, toneOf } from '../../../includes/Palette';
import { faceSentence } from '../../../includes/rules/WidgetFace';

// The library calls these as plain functions: no hooks, no fragments and no component that returns null.

const line = (text, fontSize, color, style) => text && (
    <TextWidget text={text} maxLines={2} truncate='END' allowFontScaling={false} style={{ fontSize, color, ...style }} />
);

function picture(face, palette) {
    const tone = face.badge && toneOf(palette, face.tone);
    const heavy = { fontWeight: '800' };

    return (
        <FlexWidget
            clickAction='OPEN_URI'
            clickActionData={{ uri: face.link }}
            accessibilityLabel={faceSentence(face)}
            style={{ width: 'match_parent', height: 'match_parent', justifyContent: 'space-between', padding: 14, borderRadius: 24, backgroundColor: palette.surface }}
        >
            <TextWidget text={face.title} maxLines={1} truncate='END' allowFontScaling={false} style={{ fontSize: 14, color: palette.text, ...heavy }} />
            <FlexWidget>
                {line(face.caption, 12, palette.muted)}
                {line(face.time && `${face.time.digits} ${face.time.half}`.trim(), 36, palette.text, heavy)}
                {line(face.message, 18, palette.text, heavy)}
                {line(face.buffer && `${face.buffer} · ${face.noBuffer}`, 12, palette.text)}
            </FlexWidget>
            <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
                {line(face.badge, 11, tone?.text, { ...heavy, backgroundColor: tone?.fill, borderRadius: 6, paddingHorizontal: 6, paddingVertical: 2 })}
                {line(face.computed, 11, palette.muted)}
            </FlexWidget>
        </FlexWidget>
    );
}

export const widgetPicture = face => ({ light: picture(face, PALETTES.light), dark: picture(face, PALETTES.dark) });
