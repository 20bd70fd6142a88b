import { createElement } from 'react';

import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useTheme } from 'react-native-paper';

import { useLinks } from '../includes/hooks/useLinks';
import { THEMES } from '../includes/Theme';
import Home from './screens/Home';
import Onboarding from './screens/Onboarding';

const Stack = createNativeStackNavigator();

const LATER_OPTIONS = {
    Detail: {},
    Countdown: { animation: 'slide_from_bottom' },
    Editor: {},
    Places: {},
    PlaceEditor: {},
    Suggestions: {},
    Settings: {},
    Upgrade: { presentation: 'transparentModal', animation: 'fade', contentStyle: { backgroundColor: 'transparent' } },
};

const useLaterScreens = options => useQuery({
    queryKey: [ 'laterScreens' ],
    queryFn: async () => (await import('./screens/LaterScreens')).default,
    staleTime: Infinity,
    ...options,
});

// Not React.lazy, which holds a screen back for 300 ms once its fallback has shown.
function LaterScreen(props) {
    const { data: screens } = useLaterScreens({ throwOnError: true });

    return screens ? createElement(screens[props.route.name](), props) : null;
}

export default function Navigation({ startsAtHome }) {
    const navigation = useNavigationContainerRef();
    const routes = useLinks(navigation, startsAtHome);
    const { dark } = useTheme();

    useLaterScreens({ notifyOnChangeProps: [] });

    return (
        <NavigationContainer ref={navigation} initialState={{ routes }} theme={THEMES[dark ? 'dark' : 'light'].navigation} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name='Home' component={Home} />
                <Stack.Screen name='Onboarding' component={Onboarding} />
                {Object.entries(LATER_OPTIONS).map(([ name, options ]) => <Stack.Screen key={name} name={name} component={LaterScreen} options={options} />)}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
