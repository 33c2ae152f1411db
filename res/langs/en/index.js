import common from './common.json';
import game from './game.json';
import guide from './guide.json';
import queue from './queue.json';
import storage from './storage.json';
import tokens from './tokens.json';

export default {
    common,
    game,
    guide,
    queue,
    storage,
    tokens
};
