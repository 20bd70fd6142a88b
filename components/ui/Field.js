import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { t } from '../../includes/locales/Translate';
import { LONGEST_ADDRESS, LONGEST_NAME, LONGEST_OWN_TRAVEL_MIN } from '../../includes/rules/Limits';
import { FONTS, RADIUS_PX, usePalette } from '../../includes/Theme';
import AppText from './AppText';

const LIMITS = { name: LONGEST_NAME, address: LONGEST_ADDRESS, minutes: LONGEST_OWN_TRAVEL_MIN };

/** A label, its control, and the control's `problem` (a key under `problem` in the locales) or else its `hint`. */
export function Field({ label, problem, hint, children }) {
    return (
        <View style={styles.field}>
            <AppText kind='label' color='muted'>{label}</AppText>
            {children}
            {problem
                ? <AppText kind='label' color='late' role='alert'>{t(`problem.${problem}`, LIMITS)}</AppText>
                : Boolean(hint) && <AppText kind='small' color='muted'>{hint}</AppText>}
        </View>
    );
}

export function TextBox({ label, hasProblem, end, onBlur, ...props }) {
    const { surface, outline, primary, text, muted, tones } = usePalette();
    const [ isFocused, setIsFocused ] = useState(false);

    const borderColor = hasProblem ? tones.late.text : isFocused ? primary : outline;

    return (
        <View style={[ styles.box, { backgroundColor: surface, borderColor, outlineColor: borderColor }, isFocused && styles.focused ]}>
            <TextInput
                aria-label={label}
                placeholderTextColor={muted}
                style={[ styles.input, { color: text } ]}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur?.();
                }}
                {...props}
            />
            {end}
        </View>
    );
}

/** A text field bound to a react-hook-form `controller`. */
export function TextField({ controller: { field: { ref, value, onChange }, fieldState }, label, hint, ...props }) {
    const problem = fieldState.error?.message;

    return (
        <Field label={label} problem={problem} hint={hint}>
            <TextBox ref={ref} label={label} value={value} onChangeText={onChange} hasProblem={Boolean(problem)} {...props} />
        </Field>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS_PX.row },
    focused: { outlineStyle: 'solid', outlineWidth: 1 },
    input: { flex: 1, minWidth: 0, minHeight: 52, paddingHorizontal: 16, outlineStyle: 'solid', outlineWidth: 0, fontFamily: FONTS.regular, fontSize: 16 },
});
