import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CropEditor } from './CropEditor';
import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { ButtonRow, IconButton, Page, Text } from 'Interface/Components';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';

export function CropStep() {
    const { t } = useTranslation();
    const { copyCamera } = useManagers();
    const isAdjusted = useManagerState('copyCamera', ({ photo, crop }) => crop !== photo?.guideCrop);
    const [size, handleLayout] = useLayoutSize();

    const resetButton = (
        <IconButton
            icon={RotateCcw}
            size={22}
            label={t('camera.crop.reset')}
            isDisabled={!isAdjusted}
            onPress={copyCamera.resetCrop}
        />
    );
    const footer = (
        <>
            <Text color='textSecondary' isCentered>
                {t('camera.crop.hint')}
            </Text>
            <ButtonRow
                buttons={[
                    { variant: 'secondary', icon: Camera, label: t('camera.retake'), onPress: copyCamera.discardPhoto },
                    { icon: Eye, label: t('camera.crop.confirm'), onPress: copyCamera.confirmCrop }
                ]}
            />
        </>
    );

    return (
        <Page title={t('camera.crop.title')} actions={resetButton} footer={footer} isScrollable={false} isWide>
            <View testID='crop-editor' onLayout={handleLayout} style={styles.fill}>
                {size && <CropEditor size={size} />}
            </View>
        </Page>
    );
}
