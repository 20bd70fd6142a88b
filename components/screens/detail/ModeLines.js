import { useNow } from '../../../includes/hooks/useNow';
import { t } from '../../../includes/locales/Translate';
import { freshnessTexts, minutesText, reasonText } from '../../../includes/locales/Wording';
import { MODES } from '../../../includes/rules/Limits';
import { outlookEdges, outlookFor } from '../../../includes/rules/Outlook';
import AppText from '../../ui/AppText';
import { MODE_ICONS } from '../../ui/Icon';
import Row from '../../ui/Row';
import Section from '../../ui/Section';

function ModeLine({ commute, mode, estimate, isAsking }) {
    const now = useNow({ edges: outlookEdges(estimate) });
    const outlook = outlookFor({ commute: { ...commute, mode }, estimate, now });
    const row = { testID: `mode-${mode}`, icon: MODE_ICONS[mode], title: t(`mode.${mode}`), tone: mode === commute.mode ? 'calm' : undefined };

    if (outlook.travelMin === null) {
        const detail = estimate ? reasonText(estimate) : t(isAsking ? 'detail.checking' : 'standing.noEstimate');

        return <Row {...row} tone={undefined} isDimmed={outlook.hasNoRoute} detail={detail} />;
    }

    return (
        <Row {...row} detail={Object.values(freshnessTexts(outlook, now)).join(' · ')}>
            <AppText kind='strong' color={outlook.freshness === 'stale' ? 'muted' : row.tone}>{minutesText(outlook.travelMin)}</AppText>
        </Row>
    );
}

export default function ModeLines({ journey, isAsking }) {
    return (
        <Section title={t('detail.modes')}>
            {MODES.map(mode => <ModeLine key={mode} commute={journey.commute} mode={mode} estimate={journey.estimates[mode]} isAsking={isAsking} />)}
        </Section>
    );
}
