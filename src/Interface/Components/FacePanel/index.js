import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { ManaText } from '../ManaText';
import { Panel } from '../Panel';
import { Text } from '../Text';

function describeStats({ typeLine, power, toughness, loyalty }, t) {
    if (power !== null) return `${power}/${toughness}`;
    if (loyalty === null) return null;
    const values = { value: loyalty };
    return typeLine.startsWith('Battle') ? t('cards.detail.defense', values) : t('cards.detail.loyalty', values);
}

export function FacePanel({ face }) {
    const { t } = useTranslation();
    const stats = describeStats(face, t);
    const paragraphs = face.text.split('\n').filter(Boolean);

    return (
        <Panel testID='card-face' style={styles.face}>
            <View>
                <View style={styles.faceHeading}>
                    <Text role='heading' variant='heading' style={styles.shrinking}>
                        {face.name}
                    </Text>
                    <ManaText style={styles.shrinking}>{face.manaCost}</ManaText>
                </View>
                <Text variant='captionStrong' color='textSecondary'>
                    {face.typeLine}
                </Text>
            </View>
            {paragraphs.map((paragraph, index) => (
                <ManaText key={index}>{paragraph}</ManaText>
            ))}
            {stats && (
                <View style={styles.stats}>
                    <Text variant='numeral'>{stats}</Text>
                </View>
            )}
        </Panel>
    );
}
