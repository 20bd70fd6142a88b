import { StyleSheet, View } from 'react-native';

import { RADIUS_PX, TARGET_PX, usePalette } from '../../includes/Theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

/** Equal segments that wrap. An option is { key, label, name?, icon?, note?, isChosen, isGreyed?, onPress }. */
export default function Choices({ label, options, multiple = false }) {
    const { background, primary, fill, outline } = usePalette();

    return (
        <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={[ styles.group, multiple && styles.touching ]}>
            {options.map(({ key, label: text, name, icon, note, isChosen, isGreyed, onPress }) => {
                const color = (isGreyed && 'muted') || (isChosen ? 'onPrimary' : 'text');
                const look = isGreyed
                    ? [ styles.greyed, { borderColor: isChosen ? primary : outline }, isChosen && styles.solid ]
                    : { backgroundColor: isChosen ? primary : fill };

                return (
                    <Tappable
                        key={key}
                        role={multiple ? 'checkbox' : 'radio'}
                        aria-label={name}
                        aria-checked={isChosen}
                        disabled={isGreyed}
                        onPress={onPress}
                        style={[ styles.segment, look, multiple && [ styles.round, { borderColor: background } ] ]}
                    >
                        {icon && <Icon name={icon} color={isGreyed ? 'outline' : color} />}
                        <AppText kind='label' color={color} centered>{text}</AppText>
                        {note && <AppText kind='small' color={color} centered>{note}</AppText>}
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    segment: {
        flexGrow: 1,
        minWidth: 64,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: 4,
        paddingVertical: 8,
        borderWidth: 1.5,
        borderColor: 'transparent',
        borderRadius: RADIUS_PX.row - 2,
    },

    // Seven full-size targets fit a phone's width only if their gaps are drawn as borders.
    touching: { gap: 0 },
    round: { flexGrow: 0, flexBasis: 'auto', minWidth: TARGET_PX, paddingHorizontal: 2, borderWidth: 2, borderRadius: RADIUS_PX.pill },
    greyed: { borderStyle: 'dashed' },
    solid: { borderStyle: 'solid' },
});
