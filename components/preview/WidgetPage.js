import { useEffect } from 'react';

import { useStoreState } from '../../includes/hooks/useData';
import { t } from '../../includes/locales/Translate';
import { openStore } from '../../includes/store/Store';
import { followStore } from '../../includes/sync/Reconcile';
import AppText from '../ui/AppText';
import ScreenFrame, { ScrollColumn } from '../ui/ScreenFrame';
import WidgetPreview from './WidgetPreview';

export default function WidgetPage(props) {
    const status = useStoreState(state => state.status);

    useEffect(() => { openStore(); }, []);
    useEffect(followStore, [ status ]);

    return (
        <ScreenFrame title={t('preview.widgetTitle')} start={null}>
            <ScrollColumn>
                <WidgetPreview {...props} />
                <AppText kind='small' color='muted' centered>{t('preview.widgetHelp')}</AppText>
            </ScrollColumn>
        </ScreenFrame>
    );
}
