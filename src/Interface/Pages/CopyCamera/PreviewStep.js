import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { fitRect } from 'Domain/Camera/cropGeometry';
import { ButtonRow, Page } from 'Interface/Components';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';
import { PrintControls, PrintPreview, PrintProgress } from 'Interface/Widgets';

const MAX_PAPER_WIDTH = 520;
const PAPER_MARGIN = 16;

function PhotoActions() {
    const { t } = useTranslation();
    const { copyCamera } = useManagers();

    return (
        <>
            <ButtonRow
                buttons={[
                    { variant: 'secondary', icon: Camera, label: t('camera.retake'), onPress: copyCamera.discardPhoto },
                    { variant: 'secondary', icon: Crop, label: t('camera.crop.title'), onPress: copyCamera.editCrop }
                ]}
            />
            <PrintControls onPrint={copyCamera.printPhoto} />
        </>
    );
}

function PrintStatus({ requestId }) {
    const { t } = useTranslation();
    const { copyCamera, navigation } = useManagers();

    return (
        <>
            <View style={styles.progress}>
                <PrintProgress requestId={requestId} />
            </View>
            <ButtonRow
                buttons={[
                    {
                        variant: 'secondary',
                        icon: Camera,
                        label: t('camera.preview.copyAnother'),
                        onPress: copyCamera.discardPhoto
                    },
                    { label: t('camera.preview.done'), onPress: navigation.returnToBoard }
                ]}
            />
        </>
    );
}

export function PreviewStep() {
    const { t } = useTranslation();
    const { photo, crop, requestId } = useManagerState('copyCamera', (state) => state);
    const [size, handleLayout] = useLayoutSize();
    const footer = requestId === null ? <PhotoActions /> : <PrintStatus requestId={requestId} />;

    return (
        <Page title={t('camera.preview.title')} footer={footer} isScrollable={false} isWide>
            <ScrollView onLayout={handleLayout} alwaysBounceVertical={false} contentContainerStyle={styles.paperArea}>
                {size && (
                    <PrintPreview
                        content={{ type: 'photo', path: photo.path, crop }}
                        width={Math.min(MAX_PAPER_WIDTH, fitRect(CARD_ASPECT_RATIO, size, PAPER_MARGIN).width)}
                    />
                )}
            </ScrollView>
        </Page>
    );
}
