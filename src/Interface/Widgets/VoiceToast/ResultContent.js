import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import MicOff from 'lucide-react-native/icons/mic-off';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import styles from './style';
import { CardImage } from '../CardImage';
import { PrintProgress } from '../PrintProgress';
import { useManagers } from 'App/AppContext';
import { IconButton, IconTile, Text } from 'Interface/Components';
import { describeToken } from 'Interface/format/describeToken';
import { Touchable } from 'Interface/Primitives';
import { colors } from 'res/themes';

const THUMBNAIL_WIDTH = 72;
const TILE_BY_KIND = {
    success: { icon: Check, tint: colors.success },
    refusal: { icon: CircleAlert, tint: colors.warning },
    problem: { icon: MicOff, tint: colors.danger },
    download: { icon: Download, tint: colors.highlight }
};

/** @param {{ toast: import('Managers/Voice/createToasts').Toast }} props */
export function ResultContent({ toast }) {
    const { t } = useTranslation();
    const { voice } = useManagers();
    const { kind, transcript, title, message, actions, requestId, thumbnail, face } = toast;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.title);
    }, [toast]);

    return (
        <View style={styles.row}>
            {kind === 'print' ? (
                <CardImage source={thumbnail} face={face} width={THUMBNAIL_WIDTH} />
            ) : (
                <IconTile {...TILE_BY_KIND[kind]} size={46} />
            )}
            <View style={[styles.texts, actions.length > 0 && styles.textsWithActions]}>
                <View style={styles.headings}>
                    {Boolean(transcript) && (
                        <Text variant='caption' color='textSecondary' numberOfLines={1}>
                            {t('voice.transcript', { text: transcript })}
                        </Text>
                    )}
                    <View style={styles.titleRow}>
                        <Text role='heading' variant='heading' numberOfLines={2} style={styles.title}>
                            {title}
                        </Text>
                        {Boolean(face?.power) && (
                            <Text variant='caption' color='textSecondary' numberOfLines={1} style={styles.title}>
                                {describeToken(face)}
                            </Text>
                        )}
                    </View>
                </View>
                {Boolean(message) && (
                    <Text variant='caption' color='textSecondary'>
                        {message}
                    </Text>
                )}
                {kind === 'print' && <PrintProgress requestId={requestId} />}
                <View style={styles.actions}>
                    {actions.map(({ label, onPress }) => (
                        <Touchable key={label} onPress={onPress} style={styles.action}>
                            <Text variant='captionStrong' color='link'>
                                {label}
                            </Text>
                        </Touchable>
                    ))}
                </View>
            </View>
            <IconButton
                icon={X}
                size={18}
                color='textSecondary'
                label={t('common.close')}
                onPress={voice.dismissToast}
                style={styles.closeButton}
            />
        </View>
    );
}
