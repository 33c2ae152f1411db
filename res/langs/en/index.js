import common from './common.json';
import storage from './storage.json';

export default {
    common,
    storage
};
