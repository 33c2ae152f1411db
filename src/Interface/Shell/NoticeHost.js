import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { Banner } from 'Interface/Components';
import { durations } from 'res/themes';

export function NoticeHost() {
    const { notices } = useManagers();
    const notice = useManagerState('notices', (state) => state.notice);
    const { top } = useSafeAreaInsets();

    useEffect(() => {
        if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
    }, [notice]);

    if (!notice) return null;

    function runAction() {
        notices.dismissNotice();
        notice.action.onPress();
    }

    return (
        <View style={[styles.noticeArea, { top }]}>
            <Animated.View entering={FadeInUp.duration(durations.normal)} style={styles.notice}>
                <Banner
                    testID='notice'
                    tone={notice.tone}
                    message={notice.message}
                    action={notice.action && { label: notice.action.label, onPress: runAction }}
                    onDismiss={notices.dismissNotice}
                />
            </Animated.View>
        </View>
    );
}
