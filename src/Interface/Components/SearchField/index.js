import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';

const MAX_QUERY_LENGTH = 150;

export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
    const { t } = useTranslation();
    const clearButton = (
        <IconButton icon={X} size={18} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
    );

    return (
        <InputBox
            role='searchbox'
            aria-label={placeholder}
            icon={Search}
            autoCapitalize='none'
            autoCorrect={false}
            enterKeyHint='search'
            maxLength={MAX_QUERY_LENGTH}
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            trailing={value === '' ? null : clearButton}
            {...inputProps}
        />
    );
}
