import common from './common.json';
import guide from './guide.json';
import storage from './storage.json';

export default {
    common,
    guide,
    storage
};
