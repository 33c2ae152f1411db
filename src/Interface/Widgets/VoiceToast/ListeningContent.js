import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagerState } from 'App/AppContext';
import { IconTile, Text } from 'Interface/Components';
import { colors } from 'res/themes';

export function ListeningContent() {
    const { t } = useTranslation();
    const isListening = useManagerState('voice', (state) => state.isListening);
    const partialText = useManagerState('voice', (state) => state.partialText);

    return (
        <View style={styles.row}>
            <IconTile icon={AudioLines} tint={colors.highlight} size={46} />
            <View style={styles.texts}>
                <Text variant='label' color='highlight'>
                    {isListening ? t('voice.listening') : t('voice.recognizing')}
                </Text>
                {partialText === '' ? (
                    <Text color='textSecondary'>{t('voice.listeningHint')}</Text>
                ) : (
                    <Text variant='heading' numberOfLines={4}>
                        {partialText}
                    </Text>
                )}
            </View>
        </View>
    );
}
