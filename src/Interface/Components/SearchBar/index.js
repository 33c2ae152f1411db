import { ScrollView, View } from 'react-native';

import styles from './style';
import { Chip } from '../Chip';
import { SearchField } from '../SearchField';

function FilterChips({ options, value, onChange }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.chips}
        >
            {options.map((option) => (
                <Chip
                    key={option.value}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ScrollView>
    );
}

/**
 * A SearchField with page padding, above an optional row of chips. Other props go to the field.
 *
 * @param {{ filter?: { options: { value: unknown, label: string }[], value: unknown, onChange: Function } }} props
 */
export function SearchBar({ filter, ...fieldProps }) {
    return (
        <View style={styles.container}>
            <View style={styles.field}>
                <SearchField {...fieldProps} />
            </View>
            {filter && <FilterChips {...filter} />}
        </View>
    );
}
