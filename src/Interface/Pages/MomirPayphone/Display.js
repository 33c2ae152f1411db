import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { Text } from 'Interface/Components';

const ALERT_STATUSES = ['noNumber', 'noCreature', 'failed'];

/** A longer message is set smaller, on two lines. */
const MAX_LINE_LENGTH = 27;

function DisplayText({ style, ...textProps }) {
    return <Text maxFontSizeMultiplier={1.2} style={[styles.displayText, style]} {...textProps} />;
}

export function Display({ call: { status, manaValue, creature } }) {
    const { t } = useTranslation();
    const message = t(`payphone.display.${status}`, { name: creature?.name });
    const isAwaitingInput = status === 'idle' || status === 'dialed';

    return (
        <View accessible aria-label={message} aria-live='polite' testID='payphone-display' style={styles.display}>
            <View style={styles.displayRow}>
                <DisplayText>{t('payphone.manaValue')}</DisplayText>
                <DisplayText style={styles.digits}>
                    {manaValue === null ? '--' : String(manaValue).padStart(2, '0')}
                </DisplayText>
            </View>
            <View style={styles.displayRow}>
                <DisplayText
                    numberOfLines={2}
                    style={[
                        message.length > MAX_LINE_LENGTH && styles.longMessage,
                        ALERT_STATUSES.includes(status) && styles.alertMessage
                    ]}
                >
                    {isAwaitingInput ? `${message}_` : message}
                </DisplayText>
            </View>
        </View>
    );
}
