import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';
import { useAdapters, useManagers } from 'App/AppContext';
import { EmptyState, LoadingState, Page } from 'Interface/Components';
import { colors } from 'res/themes';

export function CaptureStep() {
    const { t } = useTranslation();
    const { permissions } = useAdapters();
    const { navigation } = useManagers();
    const { status, device, requestAccess, reportFailure } = useCameraAccess();
    const problem = {
        denied: { icon: Camera, tint: colors.link, onResolve: requestAccess },
        blocked: { icon: CameraOff, tint: colors.warning, onResolve: permissions.openSystemSettings },
        missing: { icon: CameraOff, tint: colors.link, onResolve: () => navigation.openPage('CardIndex') },
        failed: { icon: TriangleAlert, tint: colors.danger, onResolve: requestAccess }
    }[status];

    return (
        <Page title={t('camera.title')} isScrollable={Boolean(problem)} isWide testID='copy-camera'>
            {status === 'pending' && <LoadingState label={t('camera.starting')} />}
            {status === 'granted' && <Viewfinder device={device} onError={reportFailure} />}
            {problem && (
                <EmptyState
                    icon={problem.icon}
                    tint={problem.tint}
                    title={t(`camera.problems.${status}.title`)}
                    message={t(`camera.problems.${status}.message`)}
                    action={{ label: t(`camera.problems.${status}.action`), onPress: problem.onResolve }}
                />
            )}
        </Page>
    );
}
