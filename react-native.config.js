const path = require('node:path');

module.exports = {
    assets: ['./res/fonts/'],
    dependencies: {
        'on-device-speech': { root: path.join(__dirname, 'modules/on-device-speech') }
    }
};
