import { StatusBar } from 'expo-status-bar';
import { PaperProvider } from 'react-native-paper';

import { useScheme } from '../../includes/hooks/useScheme';
import { THEMES } from '../../includes/Theme';
import { Glyph } from './Icon';

const PAPER_SETTINGS = { icon: Glyph };

export default function Themed({ children }) {
    const scheme = useScheme();

    return (
        <PaperProvider theme={THEMES[scheme].paper} settings={PAPER_SETTINGS}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
        </PaperProvider>
    );
}
