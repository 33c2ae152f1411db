import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CardFrame } from './CardFrame';
import styles from './style';
import { useViewfinder } from './useViewfinder';
import { useAdapters } from 'App/AppContext';
import { getGuideRect } from 'Domain/Camera/cropGeometry';
import { Icon, Text } from 'Interface/Components';
import { AccentGradient, Touchable } from 'Interface/Primitives';
import { colors } from 'res/themes';

export function Viewfinder({ device, onError }) {
    const { t } = useTranslation();
    const { CameraView } = useAdapters().camera;
    const { cameraProps, viewport, handleLayout, isCapturing, canCapture, capturePhoto } = useViewfinder();

    return (
        <>
            <View testID='viewfinder' onLayout={handleLayout} style={styles.viewfinder}>
                {viewport && (
                    <>
                        <CameraView
                            device={device}
                            onError={onError}
                            style={StyleSheet.absoluteFill}
                            {...cameraProps}
                        />
                        <CardFrame rect={getGuideRect(viewport)} bounds={{ x: 0, y: 0, ...viewport }} />
                    </>
                )}
            </View>
            <View style={styles.shutterBar}>
                <Text color='textSecondary' isCentered>
                    {t('camera.capture.hint')}
                </Text>
                <Touchable
                    aria-label={t('camera.capture.shutter')}
                    aria-busy={isCapturing}
                    isDisabled={!canCapture}
                    onPress={capturePhoto}
                    style={styles.shutter}
                >
                    <View style={styles.shutterFace}>
                        <AccentGradient />
                        {isCapturing ? (
                            <ActivityIndicator color={colors.textOnAccent} />
                        ) : (
                            <Icon icon={Camera} size={26} color='textOnAccent' />
                        )}
                    </View>
                </Touchable>
            </View>
        </>
    );
}
