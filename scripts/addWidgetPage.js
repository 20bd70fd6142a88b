const fs = require('node:fs');

// Lets any static file server answer /widget.
fs.cpSync('dist/index.html', 'dist/widget/index.html');
