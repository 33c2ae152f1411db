import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Skull from 'lucide-react-native/icons/skull';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CardFan } from './CardFan';
import styles from './style';
import { CardDataProgress } from '../CardDataProgress';
import { useManagers, useManagerState } from 'App/AppContext';
import { Button, EmptyState } from 'Interface/Components';

const ERROR_ICONS = { offline: WifiOff, diskFull: HardDrive, saveFailed: HardDrive, unreadable: HardDrive };

function describeState(phase, errorCode, t) {
    if (errorCode) {
        return {
            title: t(`catalog.errors.${errorCode}.title`),
            message: t(`catalog.errors.${errorCode}.message`),
            illustration: <CardFan icon={ERROR_ICONS[errorCode] ?? CloudAlert} cardColors={['R']} />
        };
    }
    return {
        title: phase ? t(`catalog.phases.${phase}.title`) : t('catalog.missing.title'),
        message: phase ? t('catalog.progress.message') : t('catalog.missing.message'),
        illustration: <CardFan icon={Skull} cardColors={['B']} />
    };
}

export function DownloadPrompt() {
    const { t } = useTranslation();
    const { catalog } = useManagers();
    const phase = useManagerState('catalog', (state) => state.update?.phase);
    const errorCode = useManagerState('catalog', (state) => state.updateError);
    const button = phase
        ? { label: t('common.cancel'), variant: 'secondary', onPress: catalog.cancelUpdate }
        : { label: t('catalog.download'), icon: Download, onPress: catalog.updateCardData };

    return (
        <ScrollView testID='card-data-gate' contentContainerStyle={styles.content}>
            <EmptyState {...describeState(phase, errorCode, t)}>
                <CardDataProgress style={styles.progress} />
            </EmptyState>
            <Button {...button} style={styles.button} />
        </ScrollView>
    );
}
