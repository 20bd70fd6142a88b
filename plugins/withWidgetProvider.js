const fs = require('node:fs');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const GENERATED_FILE = path.join('ExpoWidgetsTarget', 'LeaveByWidget.swift');

// The extension cannot link the app's module, so the shared sources are compiled into it as well.
const SOURCES = [
    '../modules/leave-by-system/ios/TravelTime.swift',
    '../modules/leave-by-system/ios/WidgetReplies.swift',
    'widget/CommuteChoice.swift',
    'widget/CommuteTimeline.swift',
    'widget/LeaveByWidget.swift',
];

// What our provider takes for granted about expo-widgets, as its own generated file shows it.
const EXPECTED = [
    'internal import ExpoWidgets',
    'struct LeaveByWidget: Widget',
    'AppIntentTimelineProvider',
    'WidgetsStorage.getArray(forKey: "__expo_widgets_LeaveByWidget_timeline")',
    'entry["props"] as? [String: Any]',
    'WidgetsStorage.getString(forKey: "__expo_widgets_\\(entry.name)_layout")',
    'getWidgetEnvironment(environment: environment)',
    'env["timestamp"] = Int(entry.date.timeIntervalSince1970 * 1000)',
    'evaluateLayout(layout: layout, props: entry.props ?? [:], environment: widgetEnvironment)',
    'WidgetsDynamicView(name: entry.name, kind: .widget, node: node, entryIndex: entry.entryIndex, environmentString: widgetEnvironmentString)',
];

function providerReplacing(generated) {
    const missing = EXPECTED.filter(text => !generated.includes(text));

    if (missing.length > 0) {
        throw new Error(`expo-widgets generates a different ${GENERATED_FILE} now. Review plugins/widget against it. Not found:\n${missing.join('\n')}`);
    }

    return SOURCES.map(source => fs.readFileSync(path.join(__dirname, source), 'utf8')).join('\n');
}

/** Puts our timeline provider, which can ask MapKit, in place of the generated one, which cannot. */
module.exports = config => withFinalizedMod(config, [ 'ios', mod => {
    const file = path.join(mod.modRequest.platformProjectRoot, GENERATED_FILE);

    fs.writeFileSync(file, providerReplacing(fs.readFileSync(file, 'utf8')));

    return mod;
} ]);

module.exports.providerReplacing = providerReplacing;
