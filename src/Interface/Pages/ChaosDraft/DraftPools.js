import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftGrid } from './DraftGrid';
import styles from './style';
import { useManagers } from 'App/AppContext';
import { ButtonRow, LabeledChoice } from 'Interface/Components';
import { ModePage, PrintProgress } from 'Interface/Widgets';

/** Each player's picks after the last turn of an on-screen draft. */
export function DraftPools({ pools, onEndDraft }) {
    const { t } = useTranslation();
    const { chaosDraft } = useManagers();
    const [playerIndex, setPlayerIndex] = useState(0);
    const [requestIdsByPlayer, setRequestIdsByPlayer] = useState({});
    const requestId = requestIdsByPlayer[playerIndex];

    function printPool() {
        setRequestIdsByPlayer({ ...requestIdsByPlayer, [playerIndex]: chaosDraft.printPool(playerIndex) });
    }

    const buttons = [
        { label: t('chaosDraft.newDraft'), variant: 'secondary', onPress: onEndDraft },
        {
            label: t('chaosDraft.screen.printPool', { cardCount: pools[playerIndex].length }),
            icon: Printer,
            onPress: printPool
        }
    ];
    const footer = (
        <>
            {requestId !== undefined && <PrintProgress requestId={requestId} />}
            <ButtonRow buttons={buttons} />
        </>
    );

    return (
        <ModePage mode='chaosDraft' isWide isScrollable={false} footer={footer}>
            <View style={styles.gridHeader}>
                <LabeledChoice
                    label={t('chaosDraft.screen.complete')}
                    options={pools.map((_, index) => ({ value: index, label: String(index + 1) }))}
                    value={playerIndex}
                    onChange={setPlayerIndex}
                />
            </View>
            <DraftGrid key={playerIndex} cards={pools[playerIndex]} />
        </ModePage>
    );
}
