import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useLinks } from '../includes/hooks/useLinks';
import { PALETTES } from '../includes/Palette';
import { usePalette } from '../includes/Theme';

const Stack = createNativeStackNavigator();

// Each is required on first use, so that opening one does not run the others' libraries.
const SCREENS = {
    Home: () => require('./screens/Home').default,
    Onboarding: () => require('./screens/Onboarding').default,
    Detail: () => require('./screens/Detail').default,
    Countdown: () => require('./screens/Countdown').default,
    Editor: () => require('./screens/Editor').default,
    Places: () => require('./screens/Places').default,
    PlaceEditor: () => require('./screens/PlaceEditor').default,
    Suggestions: () => require('./screens/Suggestions').default,
    Settings: () => require('./screens/Settings').default,
    Upgrade: () => require('./screens/Upgrade').default,
};

const OPTIONS = {
    Countdown: { animation: 'slide_from_bottom' },
    Upgrade: { presentation: 'transparentModal', animation: 'fade', contentStyle: { backgroundColor: 'transparent' } },
};

// The two heaviest screens are a tap away from Detail, so they are made ready once it has slid in.
const AFTER_SLIDE_MS = 500;

const LISTENERS = { Detail: { focus: () => [ SCREENS.Countdown, SCREENS.Editor ].forEach(load => setTimeout(load, AFTER_SLIDE_MS)) } };

function stackLook(palette) {
    const { primary, background, text, outline } = palette;
    const base = palette === PALETTES.dark ? DarkTheme : DefaultTheme;

    return { ...base, colors: { ...base.colors, primary, background, card: background, text, border: outline } };
}

export default function Navigation({ startsAtHome }) {
    const navigation = useNavigationContainerRef();
    const routes = useLinks(navigation, startsAtHome);

    return (
        <NavigationContainer ref={navigation} initialState={{ routes }} theme={stackLook(usePalette())} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {Object.entries(SCREENS).map(([ name, load ]) => (
                    <Stack.Screen key={name} name={name} getComponent={load} options={OPTIONS[name]} listeners={LISTENERS[name]} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
