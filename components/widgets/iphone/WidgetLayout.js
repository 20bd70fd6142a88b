import { PALETTES, toneOf } from '../../../includes/Palette';
import { HOME_LINK } from '../../../includes/rules/Links';
import { widgetFace } from '../../../includes/rules/WidgetFace';
import { background, clipShape, containerBackground, frame, HStack, padding, present, Spacer, Text, textLook, VStack, widgetURL } from './Runtime';

// Before the app has first run there are no words to show but its name.
const GALLERY_FACE = { title: 'Leave By', link: HOME_LINK };

function badgeView({ badge, tone }, palette, renderingMode) {
    const { text, fill } = toneOf(palette, tone);

    // A tinted Home Screen keeps only a colour's opacity, so a solid fill would swallow the word.
    const shownFill = renderingMode === 'accented' ? `${fill}33` : fill;

    return (
        <HStack modifiers={[ padding({ horizontal: 6, vertical: 2 }), background(shownFill), clipShape('roundedRectangle', 6) ]}>
            <Text modifiers={textLook(11, 'bold', text)}>{badge}</Text>
        </HStack>
    );
}

const timeView = ({ digits, half }, size, palette) => (
    <HStack alignment='lastTextBaseline' spacing={3}>
        {present(
            <Text modifiers={textLook(size, 'heavy', palette.text)}>{digits}</Text>,
            half && <Text modifiers={textLook(12, 'bold', palette.text)}>{half}</Text>,
        )}
    </HStack>
);

/** Bundled with the rules that it imports into one string, which the widget extension runs for each timeline entry. */
export default function widgetLayout(props, environment) {
    const palette = PALETTES[environment.colorScheme === 'dark' ? 'dark' : 'light'];
    const isSmall = environment.widgetFamily === 'systemSmall';

    // Entries are drawn ahead of their time, and sometimes again after it.
    const face = props.words ? widgetFace(props, Math.max(environment.date?.getTime() ?? 0, Date.now())) : GALLERY_FACE;
    const pair = face.buffer && (isSmall ? [ face.buffer, face.noBuffer ] : [ `${face.buffer} · ${face.noBuffer}` ]);

    return (
        <VStack
            alignment='leading'
            spacing={0}
            modifiers={[ frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' }), containerBackground(palette.surface, 'widget'), widgetURL(face.link) ]}
        >
            {present(
                <HStack spacing={4}>
                    {present(
                        <Text modifiers={textLook(14, 'bold', palette.text)}>{face.title}</Text>,
                        <Spacer />,
                        face.badge && badgeView(face, palette, environment.widgetRenderingMode),
                    )}
                </HStack>,
                <Spacer minLength={0} />,
                face.caption && <Text modifiers={textLook(11, 'medium', palette.muted)}>{face.caption}</Text>,
                face.time && timeView(face.time, isSmall ? 38 : 48, palette),
                face.message && <Text modifiers={textLook(18, 'heavy', face.isLate ? palette.tones.late.text : palette.text, 3)}>{face.message}</Text>,
                <Spacer minLength={0} />,
                pair && pair.map(line => <Text key={line} modifiers={textLook(isSmall ? 11 : 13, 'semibold', palette.text)}>{line}</Text>),
                face.computed && <Text modifiers={textLook(11, 'medium', palette.muted)}>{face.computed}</Text>,
            )}
        </VStack>
    );
}
