import about from './about.json';
import board from './board.json';
import catalog from './catalog.json';
import common from './common.json';
import dice from './dice.json';
import favorites from './favorites.json';
import game from './game.json';
import guide from './guide.json';
import printer from './printer.json';
import prints from './prints.json';
import queue from './queue.json';
import settings from './settings.json';
import shopping from './shopping.json';
import storage from './storage.json';
import tokenEditor from './tokenEditor.json';
import tokens from './tokens.json';
import voice from './voice.json';

export default {
    about,
    board,
    catalog,
    common,
    dice,
    favorites,
    game,
    guide,
    printer,
    prints,
    queue,
    settings,
    shopping,
    storage,
    tokenEditor,
    tokens,
    voice
};
