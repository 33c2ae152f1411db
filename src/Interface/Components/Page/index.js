import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './style';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useManagers } from 'App/AppContext';
import { GlowBackground } from 'Interface/Primitives';

const MAX_LARGE_TITLE_LENGTH = 18;

/**
 * The frame of every page but the board: background, safe areas, header and keyboard avoidance.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.actions] IconButtons at the end of the header.
 * @param {React.ReactNode} [props.footer] Stays below the content.
 * @param {boolean} [props.isScrollable] When false, `children` fill the page without padding, as a list needs.
 * @param {boolean} [props.isWide] Uses the whole width of a tablet instead of a bounded column.
 */
export function Page({ title, actions, footer, isScrollable = true, isWide = false, testID, children }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const columnStyle = isWide ? null : styles.boundedColumn;
    const titleVariant = title?.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';

    return (
        <View testID={testID} style={styles.page}>
            <GlowBackground />
            <KeyboardAvoidingView
                behavior='padding'
                style={[styles.fill, { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }]}
            >
                <View style={[styles.header, columnStyle]}>
                    <IconButton icon={ChevronLeft} size={26} label={t('common.back')} onPress={navigation.closePage} />
                    <Text role='heading' variant={titleVariant} numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                    {actions}
                </View>
                {isScrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps='handled'
                        contentContainerStyle={[styles.content, columnStyle]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.fill, columnStyle]}>{children}</View>
                )}
                {footer && <View style={[styles.footer, styles.boundedColumn]}>{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
}
