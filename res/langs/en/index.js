import common from './common.json';
import guide from './guide.json';
import queue from './queue.json';
import storage from './storage.json';
import tokens from './tokens.json';

export default {
    common,
    guide,
    queue,
    storage,
    tokens
};
