// The package's index would also bring in its date pickers and their translations.
import TimePickerModal from 'react-native-paper-dates/lib/module/Time/TimePickerModal';
import { registerTranslation } from 'react-native-paper-dates/lib/module/translations/utils';

import { calendarWords, currentRegion, t } from '../../../includes/locales/Translate';
import { clockTimeFromDial, dialFromClockTime } from '../../../includes/rules/ClockTime';

registerTranslation(currentRegion().language, () => ({ hour: t('editor.hour'), minute: t('editor.minute') }));

/** A named export, which Metro runs on first use: the Editor's first frame is then drawn without the picker's code. */
export const ClockDial = ({ isOpen, label, clockTime, onPick, onClose }) => isOpen && (
    <TimePickerModal
        visible
        {...dialFromClockTime(clockTime)}
        locale={currentRegion().language}
        use24HourClock={!calendarWords().hour12}
        label={label}
        cancelLabel={t('common.cancel')}
        confirmLabel={t('common.ok')}
        onDismiss={onClose}
        onConfirm={dial => {
            onClose();
            onPick(clockTimeFromDial(dial));
        }}
    />
);
