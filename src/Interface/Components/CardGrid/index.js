import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import styles, { COLUMN_GAP } from './style';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';
import { sizes } from 'res/themes';

function getColumnLayout(gridWidth, minItemWidth) {
    const rowWidth = gridWidth - 2 * sizes.pagePadding + COLUMN_GAP;
    const columnCount = Math.max(2, Math.floor(rowWidth / (minItemWidth + COLUMN_GAP)));
    return { columnCount, itemWidth: rowWidth / columnCount - COLUMN_GAP };
}

function SizedGrid({ width, minItemWidth, renderCard, ...listProps }) {
    const { columnCount, itemWidth } = getColumnLayout(width, minItemWidth);
    return (
        <FlashList
            numColumns={columnCount}
            renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, itemWidth)}</View>}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
            ListHeaderComponentStyle={styles.fullRow}
            ListFooterComponentStyle={styles.fullRow}
            {...listProps}
        />
    );
}

/** A virtualized grid with as many columns as fit. Calls `renderCard(item, width)`; other props go to FlashList. */
export function CardGrid(props) {
    const [size, handleLayout] = useLayoutSize();
    return (
        <View onLayout={handleLayout} style={styles.container}>
            {size && <SizedGrid width={size.width} {...props} />}
        </View>
    );
}
