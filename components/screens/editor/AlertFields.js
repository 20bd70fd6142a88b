import { StyleSheet, View } from 'react-native';

import { useController } from 'react-hook-form';

import { requestAlertPermission } from '../../../includes/hooks/usePermissions';
import { useTier } from '../../../includes/hooks/useTier';
import { t } from '../../../includes/locales/Translate';
import { LONGEST_LEAD_MIN } from '../../../includes/rules/Limits';
import Stepper from '../../ui/Stepper';
import SwitchRow from '../../ui/SwitchRow';
import AlertObstacle from './AlertObstacle';

export default function AlertFields({ control }) {
    const { field: enabled } = useController({ control, name: 'alertEnabled' });
    const { field: lead } = useController({ control, name: 'alertLeadMin' });
    const { isLocked, guard } = useTier('alerts');

    async function toggle(isOn) {
        if (isOn) { await requestAlertPermission(); }

        enabled.onChange(isOn);
    }

    return (
        <View style={styles.stack}>
            <SwitchRow icon='bell-outline' title={t('alert.toggle')} value={enabled.value} isLocked={isLocked} onChange={guard(toggle)} />
            {enabled.value && !isLocked && (
                <>
                    <Stepper label={t('alert.lead')} value={lead.value} most={LONGEST_LEAD_MIN} onChange={lead.onChange} />
                    <AlertObstacle />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: 8 },
});
