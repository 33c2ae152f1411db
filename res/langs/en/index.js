import about from './about.json';
import catalog from './catalog.json';
import common from './common.json';
import dice from './dice.json';
import game from './game.json';
import guide from './guide.json';
import prints from './prints.json';
import queue from './queue.json';
import settings from './settings.json';
import shopping from './shopping.json';
import storage from './storage.json';
import tokens from './tokens.json';

export default {
    about,
    catalog,
    common,
    dice,
    game,
    guide,
    prints,
    queue,
    settings,
    shopping,
    storage,
    tokens
};
