import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './style';
import { Panel } from '../Panel';
import { Text } from '../Text';

/** The frame of an overlay: a centered panel over a scrim that calls `onClose`. `footer` stays below the content. */
export function Dialog({ title, message, footer, onClose, testID, children }) {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <>
            <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
            <KeyboardAvoidingView
                behavior='padding'
                style={[styles.container, { marginTop: top + 8, marginBottom: bottom + 8 }]}
            >
                <Panel role='dialog' aria-label={title} testID={testID} style={styles.panel}>
                    <ScrollView
                        keyboardShouldPersistTaps='handled'
                        alwaysBounceVertical={false}
                        contentContainerStyle={[styles.content, footer && styles.contentAboveFooter]}
                    >
                        <View>
                            <Text role='heading' variant='title'>
                                {title}
                            </Text>
                            {Boolean(message) && <Text color='textSecondary'>{message}</Text>}
                        </View>
                        {children}
                    </ScrollView>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </Panel>
            </KeyboardAvoidingView>
        </>
    );
}
