const fs = require('node:fs');
const path = require('node:path');

const esbuild = require('esbuild');

const WIDGETS = path.join(__dirname, '..', 'components', 'widgets');

/** The layout and all that it imports, as one expression that evaluates to its function. */
function bundle(file) {
    const { outputFiles: [ { text } ] } = esbuild.buildSync({
        entryPoints: [ path.join(WIDGETS, 'iphone', file) ],
        alias: { 'react/jsx-runtime': path.join(WIDGETS, 'iphone', 'Runtime.js') },
        loader: { '.js': 'jsx' },
        jsx: 'automatic',
        bundle: true,
        minify: true,
        target: 'safari17',
        globalName: 'layout',
        write: false,
    });

    return `(() => { ${text} return layout.default; })()`;
}

/** The iPhone's widget extension cannot import, so Metro and Jest call this to bring the app's own rules into its layouts. */
module.exports = function buildWidgetLayouts() {
    const target = path.join(WIDGETS, 'generated', 'Layouts.json');

    fs.mkdirSync(path.dirname(target), { recursive: true });
    fs.writeFileSync(target, JSON.stringify({ widget: bundle('WidgetLayout.js'), lockScreen: bundle('LockScreenLayout.js') }));
};
