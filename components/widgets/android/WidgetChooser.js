import { useEffect } from 'react';

import { useData, useStoreState } from '../../../includes/hooks/useData';
import { t } from '../../../includes/locales/Translate';
import { byCreation } from '../../../includes/rules/Journey';
import { allows } from '../../../includes/rules/Tier';
import { chooseWidgetCommute } from '../../../includes/store/SettingsActions';
import { openStore, save } from '../../../includes/store/Store';
import { PillButton } from '../../ui/Buttons';
import { MODE_ICONS } from '../../ui/Icon';
import Notice from '../../ui/Notice';
import Row from '../../ui/Row';
import ScreenFrame, { ScrollColumn } from '../../ui/ScreenFrame';
import Themed from '../../ui/Themed';

/** The screen that Android opens to set up a widget. */
export default function WidgetChooser({ widgetInfo, setResult, redraw }) {
    const isOpen = useStoreState(state => state.status === 'open');
    const canChoose = useData(data => allows(data, 'widgetPerCommute'));
    const commutes = useData(data => Object.values(data.commutes).sort(byCreation));

    useEffect(() => { openStore(); }, []);

    async function finish(commuteId) {
        if (commuteId) { chooseWidgetCommute(widgetInfo.widgetId, commuteId); }

        await save();
        await (isOpen && redraw());
        setResult('ok');
    }

    const choices = canChoose && commutes.length > 0
        ? commutes.map(({ id, name, mode }) => <Row key={id} icon={MODE_ICONS[mode]} title={name} onPress={() => finish(id)} />)
        : <Notice icon={canChoose ? 'clock-fast' : 'lock-outline'} title={t('appName')} message={t(canChoose ? 'widget.noCommute' : 'chooser.free')} />;

    return (
        <Themed>
            <ScreenFrame title={t('chooser.title')} start={null} footer={<PillButton look='tonal' label={t('common.done')} onPress={() => finish()} />}>
                <ScrollColumn>{isOpen && choices}</ScrollColumn>
            </ScreenFrame>
        </Themed>
    );
}
