import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../includes/hooks/useLayout';
import { t } from '../../includes/locales/Translate';
import { MODES } from '../../includes/rules/Limits';
import { refreshCommutes } from '../../includes/sync/Refresh';
import { ScrollColumn } from '../ui/ScreenFrame';
import Stepper from '../ui/Stepper';
import WidgetPreview from './WidgetPreview';

const LONGEST_SAMPLE_MIN = 240;
const RE_SOLVE_AFTER_MS = 400;

let reSolve;

// Outside the panel, so that closing it does not swallow the last change.
function changeMinutes(world, mode, minutes) {
    world.minutes[mode] = minutes;
    clearTimeout(reSolve);
    reSolve = setTimeout(refreshCommutes, RE_SOLVE_AFTER_MS);

    return { ...world.minutes };
}

/** Changes the sample minutes, so that a newcomer can watch the time re-solve. */
export default function PreviewPanel({ world, showsWidget, onOpenLink }) {
    const { height } = useLayout();
    const [ allMinutes, setAllMinutes ] = useState(world.minutes);

    return (
        <ScrollColumn style={styles.panel} frameStyle={{ maxHeight: height * 0.42 }}>
            {world.hasTravelTimes && MODES.map(mode => {
                const minutes = allMinutes[mode];
                const hasMinutes = typeof minutes === 'number';

                return (
                    <Stepper
                        key={mode}
                        label={t(`mode.${mode}`)}
                        detail={hasMinutes ? null : t(`preview.${minutes}`)}
                        value={hasMinutes ? minutes : 0}
                        most={Math.max(LONGEST_SAMPLE_MIN, hasMinutes ? minutes : 0)}
                        onChange={value => setAllMinutes(changeMinutes(world, mode, value || 'none'))}
                    />
                );
            })}
            {showsWidget && <WidgetPreview world={world} onOpenLink={onOpenLink} />}
        </ScrollColumn>
    );
}

const styles = StyleSheet.create({
    panel: { gap: 6, paddingBottom: 12 },
});
