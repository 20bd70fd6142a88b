import { useState } from 'react';

import { t } from '../../../includes/locales/Translate';
import { tripTexts } from '../../../includes/locales/Wording';
import { isCounted } from '../../../includes/rules/Trips';
import { deleteTrip } from '../../../includes/store/TripActions';
import { IconButton } from '../../ui/Buttons';
import { MODE_ICONS } from '../../ui/Icon';
import Question from '../../ui/Question';
import Row from '../../ui/Row';

export default function TripRow({ trip }) {
    const [ isAsking, setIsAsking ] = useState(false);
    const { title, detail } = tripTexts(trip);

    return (
        <Row testID='trip' icon={MODE_ICONS[trip.mode]} title={title} detail={detail} isDimmed={!isCounted(trip)}>
            <IconButton label={t('trip.delete', { when: detail })} icon='trash-can-outline' onPress={() => setIsAsking(true)} />
            {isAsking && (
                <Question
                    title={t('trip.deleteTitle')}
                    message={`${title} · ${detail}`}
                    answers={[ { label: t('common.delete'), look: 'danger', onPress: () => deleteTrip(trip) } ]}
                    onDismiss={() => setIsAsking(false)}
                />
            )}
        </Row>
    );
}
