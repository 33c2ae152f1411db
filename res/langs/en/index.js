import common from './common.json';
import guide from './guide.json';
import storage from './storage.json';
import tokens from './tokens.json';

export default {
    common,
    guide,
    storage,
    tokens
};
