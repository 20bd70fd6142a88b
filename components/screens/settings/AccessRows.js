import { useState } from 'react';

import { useSettings } from '../../../includes/hooks/useData';
import { enableCalendar, openSystemSettings, useLocationPermission } from '../../../includes/hooks/usePermissions';
import { useTier } from '../../../includes/hooks/useTier';
import { t } from '../../../includes/locales/Translate';
import { updateSettings } from '../../../includes/store/SettingsActions';
import Row from '../../ui/Row';
import SwitchRow from '../../ui/SwitchRow';

const Refused = ({ title }) => <Row tone='aging' title={title} detail={t('common.openSettings')} endIcon='open-in-new' onPress={openSystemSettings} />;

export default function AccessRows() {
    const { locationEnabled, calendarEnabled } = useSettings();
    const permission = useLocationPermission();
    const { isLocked, guard } = useTier('calendar');
    const [ isCalendarRefused, setIsCalendarRefused ] = useState(false);

    const toggleCalendar = async isOn => (isOn ? setIsCalendarRefused(!await enableCalendar()) : updateSettings({ calendarEnabled: false }));

    return (
        <>
            <SwitchRow
                icon='crosshairs-gps'
                title={t('settings.location')}
                detail={t(`settings.locationStatus.${locationEnabled || permission === 'denied' ? permission ?? 'undetermined' : 'off'}`)}
                value={locationEnabled}
                onChange={isOn => updateSettings({ locationEnabled: isOn })}
            />
            {locationEnabled && permission === 'denied' && <Refused title={t('reasons.noPosition')} />}
            <SwitchRow icon='calendar-outline' title={t('settings.calendar')} value={calendarEnabled} isLocked={isLocked} onChange={guard(toggleCalendar)} />
            {isCalendarRefused && <Refused title={t('calendar.deniedTitle')} />}
        </>
    );
}
