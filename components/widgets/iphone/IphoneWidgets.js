import { createWidget } from 'expo-widgets';

import { estimateFrom, readMapsReply } from '../../../includes/rules/MapsReply';
import { timelineSnapshot } from '../../../includes/rules/WidgetSnapshot';
import layouts from '../generated/Layouts.json';

export function createIphoneWidgets(system) {
    const widget = createWidget('LeaveByWidget', layouts.widget);

    // The extension keeps each reply as JSON text, under a key of its own choosing.
    const storedReplies = () => Object.entries(system.widgetReplies()).map(([ key, text ]) => ({ key, ...JSON.parse(text) }));

    return {
        snapshotOf: timelineSnapshot,

        // One stored entry holds every commute; our timeline provider makes each widget's entries from it.
        async show(snapshot) {
            const questions = new Map(snapshot.items.map(({ id, question }) => [ id, question ]));

            widget.updateTimeline([ { date: new Date(), props: snapshot } ]);
            storedReplies().filter(reply => questions.get(reply.commuteId) !== reply.question).forEach(({ key }) => system.eraseWidgetReply(key));
        },

        replies: async () => storedReplies()
            .sort((a, b) => a.askedAt - b.askedAt)
            .map(reply => estimateFrom(reply, readMapsReply(reply)))
            .filter(estimate => estimate.status !== 'error'),
    };
}
