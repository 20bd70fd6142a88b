import Card from '../../ui/Card';
import TimeBlock from '../../ui/TimeBlock';

export default function DraftPreview({ outlook, now }) {
    return Boolean(outlook?.leaveBy) && <Card testID='draft-preview'><TimeBlock outlook={outlook} now={now} /></Card>;
}
