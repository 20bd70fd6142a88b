import { getWidgetInfo, registerWidgetConfigurationScreen, registerWidgetTaskHandler, requestWidgetUpdateById } from 'react-native-android-widget';

import { widgetWords } from '../../../includes/locales/Translate';
import { widgetFace } from '../../../includes/rules/WidgetFace';
import { widgetProps, widgetSnapshot } from '../../../includes/rules/WidgetSnapshot';
import { forgetWidget } from '../../../includes/store/SettingsActions';
import { currentData, openStore, save } from '../../../includes/store/Store';
import WidgetChooser from './WidgetChooser';
import { widgetPicture } from './WidgetPicture';

const WIDGET_NAME = 'LeaveBy';

/** A picture cannot follow the clock, so each commute's face is part of the snapshot: a rollover then counts as a change. */
function snapshotOf(data, words, now) {
    const snapshot = widgetSnapshot(data, words);

    return { ...snapshot, choices: data.widgets, faces: snapshot.items.map(item => widgetFace({ item, words }, now, { still: true })) };
}

async function drawAll(snapshot) {
    const ids = (await getWidgetInfo(WIDGET_NAME)).map(({ widgetId }) => widgetId);

    await Promise.all(ids.map(widgetId => {
        // Ids only grow, so the lowest is the first one placed.
        const isLocked = !snapshot.isPro && widgetId !== Math.min(...ids);
        const face = widgetFace({ ...widgetProps(snapshot, snapshot.choices[widgetId]), isLocked }, Date.now(), { still: true });

        return requestWidgetUpdateById({ widgetName: WIDGET_NAME, widgetId, renderWidget: () => widgetPicture(face) });
    }));
}

const redraw = () => drawAll(snapshotOf(currentData(), widgetWords(), Date.now()));

/** Runs with no screen. All widgets are redrawn, since removing the free one frees the next. */
async function handleWidgetEvent({ widgetAction, widgetInfo }) {
    if (!await openStore()) { return; }
    if (widgetAction === 'WIDGET_DELETED') { forgetWidget(widgetInfo.widgetId); }

    await redraw();
    await save();
}

export function createAndroidWidgets() {
    registerWidgetTaskHandler(handleWidgetEvent);
    registerWidgetConfigurationScreen(props => <WidgetChooser {...props} redraw={redraw} />);

    return { snapshotOf, show: drawAll, replies: async () => [] };
}
