import about from './about.json';
import archenemy from './archenemy.json';
import board from './board.json';
import camera from './camera.json';
import cards from './cards.json';
import catalog from './catalog.json';
import chaosDraft from './chaosDraft.json';
import common from './common.json';
import crash from './crash.json';
import dice from './dice.json';
import favorites from './favorites.json';
import game from './game.json';
import guide from './guide.json';
import identities from './identities.json';
import modes from './modes.json';
import onboarding from './onboarding.json';
import payphone from './payphone.json';
import planechase from './planechase.json';
import printer from './printer.json';
import prints from './prints.json';
import queue from './queue.json';
import settings from './settings.json';
import shopping from './shopping.json';
import storage from './storage.json';
import tokenEditor from './tokenEditor.json';
import tokens from './tokens.json';
import treachery from './treachery.json';
import voice from './voice.json';

export default {
    about,
    archenemy,
    board,
    camera,
    cards,
    catalog,
    chaosDraft,
    common,
    crash,
    dice,
    favorites,
    game,
    guide,
    identities,
    modes,
    onboarding,
    payphone,
    planechase,
    printer,
    prints,
    queue,
    settings,
    shopping,
    storage,
    tokenEditor,
    tokens,
    treachery,
    voice
};
