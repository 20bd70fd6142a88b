const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, test } = require('node:test');

const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const { providerReplacing } = require('../../plugins/withWidgetProvider');
const { filesUnder, ROOT, runTool } = require('./Project');

// A copy, so that native folders which a developer has generated are left alone.
const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'leave-by-prebuild-'));

const read = file => fs.readFileSync(path.resolve(copy, file), 'utf8');
const captures = (text, pattern) => [ ...text.matchAll(pattern) ].map(match => match[1]).sort();

registerDynamicLanguage({ kotlin, swift });

const syntaxErrors = (language, source) => parse(language, source).root().findAll({ rule: { kind: 'ERROR' } }).map(node => node.text());

before(() => {
    for (const name of [ 'app.json', 'package.json', 'assets', 'modules', 'plugins' ]) {
        fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
    }

    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'));
    runTool('expo', [ 'prebuild', '--no-install', '--clean' ], copy);
});
after(() => fs.rmSync(copy, { recursive: true }));

test('iPhone: an app group and time-sensitive alerts, but no push and no background location', () => {
    const info = read('ios/LeaveBy/Info.plist');

    assert.deepEqual(captures(read('ios/LeaveBy/LeaveBy.entitlements'), /<key>(.+?)</g), [
        'com.apple.developer.usernotifications.time-sensitive',
        'com.apple.security.application-groups',
    ]);
    assert.deepEqual(captures(info, /<key>NS(Location\w+)UsageDescription/g), [ 'LocationWhenInUse' ]);
    assert.doesNotMatch(info, /<string>(location|remote-notification)</);

    for (const needed of [ 'NSSupportsLiveActivities', 'UIApplicationSceneManifest', 'BGTaskSchedulerPermittedIdentifiers', 'Figtree_800ExtraBold.ttf' ]) {
        assert.ok(info.includes(needed), needed);
    }
});

test('iPhone: the widget target compiles our provider, which asks MapKit', () => {
    const provider = read('ios/ExpoWidgetsTarget/LeaveByWidget.swift');

    assert.match(provider, /struct CommuteTimeline: AppIntentTimelineProvider/);
    assert.ok(provider.includes(read('modules/leave-by-system/ios/TravelTime.swift')));
    assert.deepEqual(syntaxErrors('swift', provider), []);
    assert.match(read('ios/ExpoWidgetsTarget/index.swift'), /LeaveByWidget\(\)/);
    assert.match(read('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), /group\.app\.leaveby/);
    assert.match(read('ios/LeaveBy.xcodeproj/project.pbxproj'), /LeaveByWidget\.swift in Sources/);
    assert.throws(() => providerReplacing('struct SomethingElse: Widget {}'), /generates a different/);
});

test('Android: only the permissions in use, no backup, and the widget', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');

    assert.deepEqual(captures(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"\s*\/>/g), [
        'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'BILLING', 'INTERNET', 'READ_CALENDAR', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WRITE_CALENDAR',
    ]);
    assert.deepEqual(captures(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*tools:node="remove"/g), [
        'READ_EXTERNAL_STORAGE', 'RECEIVE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /<receiver android:name="\.widget\.LeaveBy"/);
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
});

for (const [ platform, language, declaration ] of [ [ 'apple', 'swift', /class LeaveBySystemModule: Module/ ], [ 'android', 'kotlin', /class LeaveBySystemModule : Module/ ] ]) {
    test(`${platform}: the local module links, and its ${language} parses`, () => {
        const { modules } = JSON.parse(runTool('expo-modules-autolinking', [ 'resolve', '-p', platform, '--json' ]));
        const sources = filesUnder(path.join(ROOT, 'modules'), language === 'swift' ? /\.swift$/ : /\.kt$/).map(read);

        assert.match(JSON.stringify(modules.find(({ packageName }) => packageName === 'leave-by-system')), /LeaveBySystemModule/);
        assert.equal(modules.some(({ packageName }) => packageName === 'expo-widgets'), platform === 'apple');
        assert.ok(sources.some(source => declaration.test(source)));
        assert.deepEqual(sources.flatMap(source => syntaxErrors(language, source)), []);
        assert.notDeepEqual(syntaxErrors(language, 'class { ) ('), []);
    });
}
