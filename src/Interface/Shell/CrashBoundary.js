import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import styles from './style';
import { useAdapters, useManagers } from 'App/AppContext';
import { EmptyState } from 'Interface/Components';
import { GlowBackground } from 'Interface/Primitives';
import { colors } from 'res/themes';

function CrashScreen({ resetErrorBoundary }) {
    const { t } = useTranslation();
    return (
        <View style={styles.layer}>
            <GlowBackground />
            <ScrollView contentContainerStyle={styles.crashContent}>
                <EmptyState
                    icon={TriangleAlert}
                    tint={colors.warning}
                    title={t('crash.title')}
                    message={t('crash.message')}
                    action={{ label: t('crash.continue'), onPress: resetErrorBoundary }}
                />
            </ScrollView>
        </View>
    );
}

/** Catches a render error. The managers live outside React, so remounting `children` shows the same game. */
export function CrashBoundary({ children }) {
    const { screen } = useAdapters();
    const { navigation } = useManagers();

    function handleError() {
        navigation.attachRouter(null);
        screen.hideLaunchScreen();
    }

    return (
        <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError} onReset={navigation.returnToBoard}>
            {children}
        </ErrorBoundary>
    );
}
