import { createUserStorage } from 'Data/createUserStorage';
import { createDiceManager } from 'Managers/DiceManager';
import { createGameManager } from 'Managers/GameManager';
import { createNavigationManager } from 'Managers/NavigationManager';
import { createNoticeManager } from 'Managers/NoticeManager';
import { createSettingsManager } from 'Managers/SettingsManager';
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

    return { userStorage, notices, settings, navigation, wakeLock, game, dice };
}
