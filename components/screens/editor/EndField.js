import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAddressSearch } from '../../../includes/hooks/useAddressSearch';
import { useData } from '../../../includes/hooks/useData';
import { chooseCurrentLocation } from '../../../includes/hooks/usePermissions';
import { t } from '../../../includes/locales/Translate';
import { distanceText } from '../../../includes/locales/Wording';
import { placePoint, typedEnd } from '../../../includes/rules/CommuteForm';
import { savedPlaces } from '../../../includes/rules/Journey';
import { IconButton, PillButton } from '../../ui/Buttons';
import { Field, TextBox } from '../../ui/Field';
import Row from '../../ui/Row';

const MOST_PLACES_OFFERED = 8;

function ChosenEnd({ end, label, onClear }) {
    const place = useData(data => data.places[end.placeId]);
    const look = end.isHere
        ? { icon: 'crosshairs-gps', title: t('editor.here') }
        : { icon: 'map-marker-check', title: place?.name ?? end.point.label, detail: place?.address };

    return (
        <Row tone='calm' {...look}>
            <IconButton label={t('editor.change', { label })} icon='close' onPress={onClear} style={styles.clear} />
        </Row>
    );
}

/** One end of a commute, or a place's address: typed and picked from the matches, a saved place, or where the phone is. */
export default function EndField({ controller: { field, fieldState }, label, otherPoint, offersPlaces = false, offersHere = false }) {
    const { value: end, onChange, ref: inputRef } = field;
    const search = useAddressSearch(end, otherPoint);
    const places = useData(data => (offersPlaces ? savedPlaces(data.places) : []));
    const [ wasRefused, setWasRefused ] = useState(false);

    const problem = search.problem || fieldState.error?.message;

    if (end.isHere || end.point) {
        return <Field label={label} problem={problem}><ChosenEnd end={end} label={label} onClear={() => onChange(typedEnd(end.text))} /></Field>;
    }

    function choose(chosen) {
        Keyboard.dismiss();
        onChange(chosen);
    }

    async function chooseHere() {
        const here = await chooseCurrentLocation();

        setWasRefused(!here);

        if (here) { choose(here); }
    }

    const typed = end.text.trim().toLowerCase();
    const matchingPlaces = places.filter(place => place.name.toLowerCase().includes(typed)).slice(0, MOST_PLACES_OFFERED);

    return (
        <View style={styles.stack}>
            <Field label={label} problem={problem} hint={wasRefused && t('editor.locationRefused')}>
                <TextBox
                    ref={inputRef}
                    label={label}
                    placeholder={t('editor.addressExample')}
                    value={end.text}
                    hasProblem={Boolean(problem)}
                    autoCorrect={false}
                    returnKeyType='search'
                    onChangeText={text => onChange(typedEnd(text))}
                    onSubmitEditing={search.searchNow}
                    end={<IconButton label={t('editor.search', { label })} icon='magnify' isBusy={search.isSearching} onPress={search.searchNow} />}
                />
            </Field>
            {search.candidates.map(({ distanceM, ...point }) => (
                <Row
                    key={point.label}
                    testID='candidate'
                    icon='map-marker-outline'
                    title={point.label}
                    detail={distanceM !== undefined && t('editor.fromOtherEnd', { distance: distanceText(distanceM) })}
                    onPress={() => choose(typedEnd(end.text, point))}
                />
            ))}
            {((offersHere && !typed) || matchingPlaces.length > 0) && (
                <View style={styles.shortcuts}>
                    {offersHere && !typed && <PillButton look='tonal' icon='crosshairs-gps' label={t('editor.here')} onPress={chooseHere} style={styles.shortcut} />}
                    {matchingPlaces.map(place => (
                        <PillButton
                            key={place.id}
                            look='tonal'
                            icon='map-marker'
                            label={place.name}
                            onPress={() => choose({ placeId: place.id, point: placePoint(place) })}
                            style={styles.shortcut}
                        />
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: 8 },
    clear: { marginRight: -12 },
    shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    shortcut: { maxWidth: '100%', paddingHorizontal: 16 },
});
