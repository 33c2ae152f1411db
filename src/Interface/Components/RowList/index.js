import { FlashList } from '@shopify/flash-list';
import { Keyboard, View } from 'react-native';

import styles from './style';

function Separator() {
    return <View style={styles.separator} />;
}

/** A virtualized list of search results with page padding. Props go to FlashList. */
export function RowList(listProps) {
    return (
        <FlashList
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps='handled'
            onScrollBeginDrag={Keyboard.dismiss}
            ItemSeparatorComponent={Separator}
            contentContainerStyle={styles.content}
            {...listProps}
        />
    );
}
