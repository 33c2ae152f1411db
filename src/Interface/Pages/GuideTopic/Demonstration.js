import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { DEMO_BOARD, DEMONSTRATIONS } from './demonstrations';
import { FingerTrail } from './FingerTrail';
import { MiniatureBoard } from './MiniatureBoard';
import styles from './style';
import { useLoopProgress } from './useLoopProgress';
import { Icon, Panel, Text } from 'Interface/Components';

export function Demonstration({ topic, stepName }) {
    const { t } = useTranslation();
    const progress = useLoopProgress();
    const { paths, hasStrip } = DEMONSTRATIONS[topic][stepName];

    return (
        <Panel>
            <View aria-hidden style={styles.board}>
                <Svg width='100%' height='100%' viewBox={`0 0 ${DEMO_BOARD.width} ${DEMO_BOARD.height}`}>
                    <MiniatureBoard hasStrip={hasStrip} />
                    {paths.map((points, index) => (
                        <FingerTrail key={index} points={points} progress={progress} fingerRadius={12} />
                    ))}
                </Svg>
                <View style={styles.microphone}>
                    <Icon icon={Mic} size={16} color='textOnAccent' />
                </View>
            </View>
            <View accessible>
                <View style={styles.titleRow}>
                    <Text variant='strong'>{t(`guide.topics.${topic}.steps.${stepName}.title`)}</Text>
                    <Text variant='captionStrong' color='highlight'>
                        {t(`guide.topics.${topic}.steps.${stepName}.result`)}
                    </Text>
                </View>
                <Text variant='caption' color='textSecondary'>
                    {t(`guide.topics.${topic}.steps.${stepName}.text`)}
                </Text>
            </View>
        </Panel>
    );
}
