export const GESTURE_TOPICS = ['life', 'damage', 'counters', 'undo', 'fingers'];

/** The example phrases of each command topic. They follow the voice grammar, which is English only. */
export const COMMAND_EXAMPLES = {
    printing: {
        token: 'treasure',
        quantity: 'three 2/2 zombies',
        stats: '4/4 with flying',
        card: 'print Sol Ring',
        tokensFor: 'tokens for Krenko, Mob Boss',
        again: 'again'
    },
    chance: { die: 'roll a d20', coin: 'flip a coin', momir: 'Momir 3' },
    game: {
        players: 'four players',
        firstPlayer: 'who goes first',
        undo: 'undo',
        redo: 'redo',
        newGame: 'new game',
        scheme: 'draw a scheme',
        planarDie: 'roll the planar die',
        planeswalk: 'planeswalk'
    },
    screens: {
        tokenIndex: 'token index',
        cardIndex: 'card index',
        favorites: 'favorites',
        dice: 'roll a die',
        payphone: 'calling Mister Vig',
        camera: 'copy camera',
        gameModes: 'game modes',
        archenemy: 'Archenemy',
        treachery: 'Treachery',
        planechase: 'Planechase',
        chaosDraft: 'chaos draft',
        queue: 'queue',
        settings: 'settings',
        guide: 'guide'
    }
};
