import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { MAX_UTTERANCE_LENGTH } from 'Domain/Voice/parseCommand';
import { ButtonRow, Chip, Dialog, TextField } from 'Interface/Components';

const EXAMPLE_NAMES = ['quantity', 'stats', 'card', 'keyword', 'die', 'momir'];

/** Closes with the text to run. */
export function TypedCommand({ initialText, onClose }) {
    const { t } = useTranslation();
    const inputRef = useRef(null);
    const [text, setText] = useState(initialText);
    const isTooLong = text.length > MAX_UTTERANCE_LENGTH;
    const canSubmit = text.trim() !== '' && !isTooLong;

    // `autoFocus` has no effect while the overlay's entering animation still hides the field.
    useEffect(() => {
        let frameId = requestAnimationFrame(function focusInput() {
            if (inputRef.current === null || inputRef.current.isFocused()) return;
            inputRef.current.focus();
            frameId = requestAnimationFrame(focusInput);
        });
        return () => cancelAnimationFrame(frameId);
    }, []);

    function submitText() {
        if (canSubmit) onClose(text);
    }

    const buttons = [
        { label: t('common.cancel'), variant: 'secondary', onPress: () => onClose() },
        { label: t('voice.typed.submit'), isDisabled: !canSubmit, onPress: submitText }
    ];

    return (
        <Dialog
            testID='typed-command'
            title={t('voice.typed.title')}
            footer={<ButtonRow buttons={buttons} />}
            onClose={onClose}
        >
            <TextField
                ref={inputRef}
                autoFocus
                autoCapitalize='none'
                autoCorrect={false}
                enterKeyHint='go'
                submitBehavior='submit'
                icon={Keyboard}
                label={t('voice.typed.label')}
                hint={t('voice.typed.hint')}
                error={isTooLong ? t('voice.typed.tooLong', { maxLength: MAX_UTTERANCE_LENGTH }) : undefined}
                value={text}
                onChangeText={setText}
                onSubmitEditing={submitText}
            />
            <View style={styles.examples}>
                {EXAMPLE_NAMES.map((name) => t(`voice.typed.examples.${name}`)).map((example) => (
                    <Chip
                        key={example}
                        label={example}
                        isSelected={example === text}
                        onPress={() => setText(example)}
                    />
                ))}
            </View>
        </Dialog>
    );
}
