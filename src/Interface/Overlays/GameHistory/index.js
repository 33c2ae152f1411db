import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { HistoryRow } from './HistoryRow';
import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { listHistoryEntries } from 'Domain/Game/history';
import { Button, ButtonRow, Dialog, EmptyState } from 'Interface/Components';

const LIST_HEIGHT_RATIO = 0.46;

const renderEntry = ({ item }) => <HistoryRow entry={item} />;
const getEntryKey = (entry) => String(entry.cursor);

export function GameHistory({ onClose }) {
    const { t } = useTranslation();
    const { game } = useManagers();
    const { height } = useWindowDimensions();
    const history = useManagerState('game', (state) => state.history);
    const entries = listHistoryEntries(history);

    const stepButtons = [
        { label: t('game.history.undo'), icon: Undo2, isDisabled: !history.undoStack, onPress: game.undoEvent },
        { label: t('game.history.redo'), icon: Redo2, isDisabled: !history.redoStack, onPress: game.redoEvent }
    ].map((button) => ({ ...button, variant: 'secondary' }));
    const footer = (
        <View style={styles.footer}>
            {entries.length > 0 && <ButtonRow buttons={stepButtons} />}
            <Button label={t('common.close')} onPress={onClose} />
        </View>
    );

    return (
        <Dialog title={t('game.history.title')} footer={footer} onClose={onClose}>
            {entries.length === 0 ? (
                <EmptyState
                    icon={History}
                    title={t('game.history.emptyTitle')}
                    message={t('game.history.emptyMessage')}
                />
            ) : (
                <View style={{ height: height * LIST_HEIGHT_RATIO }}>
                    <FlashList nestedScrollEnabled data={entries} keyExtractor={getEntryKey} renderItem={renderEntry} />
                </View>
            )}
        </Dialog>
    );
}
