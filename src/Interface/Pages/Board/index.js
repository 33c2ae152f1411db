import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenterBar } from './CenterBar';
import styles from './style';
import { TouchSurface } from './TouchSurface';
import { useBoard } from './useBoard';
import { FirstRunBar, VoiceToast } from 'Interface/Widgets';

export function Board() {
    const { top, right, bottom, left } = useSafeAreaInsets();
    const { layout, handleLayout } = useBoard();
    const safeAreaStyle = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };

    return (
        <View style={[styles.page, safeAreaStyle]}>
            <View testID='board-area' onLayout={handleLayout} style={styles.boardArea}>
                {layout && <TouchSurface layout={layout} />}
                {layout && <CenterBar layout={layout} />}
            </View>
            <FirstRunBar />
            <VoiceToast />
        </View>
    );
}
