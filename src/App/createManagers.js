import { createUserStorage } from 'Data/createUserStorage';
import { createArtworkManager } from 'Managers/ArtworkManager';
import { createBoardManager } from 'Managers/BoardManager';
import { createCardIndexManager } from 'Managers/CardIndexManager';
import { createCardManager } from 'Managers/CardManager';
import { createCatalogManager } from 'Managers/CatalogManager';
import { createChaosDraftManager } from 'Managers/ChaosDraftManager';
import { createCopyCameraManager } from 'Managers/CopyCameraManager';
import { createCustomTokenManager } from 'Managers/CustomTokenManager';
import { createDiceManager } from 'Managers/DiceManager';
import { createFavoriteManager } from 'Managers/FavoriteManager';
import { createGameManager } from 'Managers/GameManager';
import { createImageManager } from 'Managers/ImageManager';
import { createMicrophoneAccessManager } from 'Managers/MicrophoneAccessManager';
import { createModeManager } from 'Managers/ModeManager';
import { createMomirManager } from 'Managers/MomirManager';
import { createNavigationManager } from 'Managers/NavigationManager';
import { createNoticeManager } from 'Managers/NoticeManager';
import { createOnboardingManager } from 'Managers/OnboardingManager';
import { createPrintQueueManager } from 'Managers/PrintQueueManager';
import { createPrinterManager } from 'Managers/PrinterManager';
import { createPrintsManager } from 'Managers/PrintsManager';
import { createSeatArtManager } from 'Managers/SeatArtManager';
import { createSettingsManager } from 'Managers/SettingsManager';
import { createTokenEditorManager } from 'Managers/TokenEditorManager';
import { createVoiceManager } from 'Managers/VoiceManager';
import { createWakeLockManager } from 'Managers/WakeLockManager';
import { i18n } from 'Utils/i18n';

/** The composition root. Builds every manager from the entry point's `adapters`, without any I/O. */
export function createManagers(adapters) {
    const notices = createNoticeManager({
        adapters,
        isVoiceFeedbackEnabled: () => settings.store.getState().isVoiceFeedbackEnabled
    });
    const userStorage = createUserStorage(adapters, ({ kind, name }) =>
        notices.showNotice({ message: i18n.t(`storage.${kind}`, { name }), tone: 'danger' })
    );
    const settings = createSettingsManager({ userStorage });
    const navigation = createNavigationManager();
    const wakeLock = createWakeLockManager({ adapters });
    const game = createGameManager({ adapters, userStorage, settings, notices, navigation });
    const dice = createDiceManager({ adapters, notices, navigation });
    const catalog = createCatalogManager({ adapters, notices, wakeLock });
    const images = createImageManager({ adapters, catalog });
    const customTokens = createCustomTokenManager({ userStorage });
    const cards = createCardManager({ catalog, customTokens });
    const artworks = createArtworkManager({ adapters, userStorage, settings, catalog, images });
    const printer = createPrinterManager({ adapters, userStorage });
    const prints = createPrintsManager({ adapters, settings, printer, cards, images });
    const printQueue = createPrintQueueManager({
        adapters,
        userStorage,
        settings,
        wakeLock,
        printer,
        prints,
        artworks
    });
    const tokenEditor = createTokenEditorManager({ adapters, customTokens, artworks, printQueue });
    const favorites = createFavoriteManager({ adapters, notices, cards, artworks, images, printQueue });
    const momir = createMomirManager({ adapters, catalog, printQueue });
    const modes = createModeManager({ adapters, game, notices, catalog, images, printQueue });
    const chaosDraft = createChaosDraftManager({ adapters, userStorage, notices, catalog, printQueue });
    const voice = createVoiceManager({
        adapters,
        userStorage,
        notices,
        navigation,
        game,
        dice,
        catalog,
        cards,
        artworks,
        printer,
        printQueue,
        momir,
        modes
    });
    const microphoneAccess = createMicrophoneAccessManager({ adapters, voice });
    const onboarding = createOnboardingManager({ userStorage });
    const board = createBoardManager({ adapters, game, navigation, voice, onboarding });
    const copyCamera = createCopyCameraManager({ adapters, notices, printQueue });
    const cardIndex = createCardIndexManager({ adapters, catalog });
    const seatArt = createSeatArtManager({ userStorage });

    return {
        userStorage,
        notices,
        settings,
        navigation,
        wakeLock,
        game,
        dice,
        catalog,
        images,
        customTokens,
        cards,
        artworks,
        printer,
        prints,
        printQueue,
        tokenEditor,
        favorites,
        momir,
        modes,
        chaosDraft,
        voice,
        microphoneAccess,
        onboarding,
        board,
        copyCamera,
        cardIndex,
        seatArt
    };
}
