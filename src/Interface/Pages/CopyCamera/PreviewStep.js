import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { CARD_ASPECT_RATIO, MAX_QUANTITY } from 'Constants/cards';
import { fitRect } from 'Domain/Camera/cropGeometry';
import { Button, ButtonRow, Page, Stepper } from 'Interface/Components';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';
import { PrintPreview, PrintProgress } from 'Interface/Widgets';

const MAX_PAPER_WIDTH = 520;
const PAPER_MARGIN = 16;

function PrintControls() {
    const { t } = useTranslation();
    const { copyCamera } = useManagers();
    const [quantity, setQuantity] = useState(1);

    return (
        <>
            <View style={styles.controlRow}>
                <Button variant='secondary' icon={Crop} label={t('camera.crop.title')} onPress={copyCamera.editCrop} />
                <View style={styles.fill}>
                    <Stepper
                        label={t('camera.preview.quantity')}
                        value={quantity}
                        valueText={t('camera.preview.copyCount', { count: quantity })}
                        min={1}
                        max={MAX_QUANTITY}
                        onChange={setQuantity}
                    />
                </View>
            </View>
            <ButtonRow
                buttons={[
                    { variant: 'secondary', icon: Camera, label: t('camera.retake'), onPress: copyCamera.discardPhoto },
                    { icon: Printer, label: t('camera.preview.print'), onPress: () => copyCamera.printPhoto(quantity) }
                ]}
            />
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
    const footer = requestId === null ? <PrintControls /> : <PrintStatus requestId={requestId} />;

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
