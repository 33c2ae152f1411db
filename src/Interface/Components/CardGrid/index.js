import { FlashList } from '@shopify/flash-list';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import styles, { COLUMN_GAP } from './style';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';
import { clampValue } from 'Utils/clampValue';
import { sizes } from 'res/themes';

const MIN_WIDE_GRID_WIDTH = 600;
const MIN_ITEM_WIDTHS = { small: { narrow: 92, wide: 132 }, large: { narrow: 140, wide: 170 } };

/** Items widen with the system's `fontScale`, so that their titles do not break inside a word. */
function getColumnLayout(gridWidth, cardSize, fontScale) {
    const widthScale = clampValue(fontScale, 1, sizes.maxFontScale);
    const minItemWidth = widthScale * MIN_ITEM_WIDTHS[cardSize][gridWidth < MIN_WIDE_GRID_WIDTH ? 'narrow' : 'wide'];
    const rowWidth = gridWidth - 2 * sizes.pagePadding + COLUMN_GAP;
    const columnCount = Math.max(2, Math.floor(rowWidth / (minItemWidth + COLUMN_GAP)));
    return { columnCount, itemWidth: rowWidth / columnCount - COLUMN_GAP };
}

function SizedGrid({ width, cardSize = 'small', renderCard, ...listProps }) {
    const { fontScale } = useWindowDimensions();
    const { columnCount, itemWidth } = getColumnLayout(width, cardSize, fontScale);
    return (
        <FlashList
            numColumns={columnCount}
            renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, itemWidth)}</View>}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps='handled'
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={styles.content}
            ListHeaderComponentStyle={styles.fullRow}
            ListEmptyComponentStyle={styles.fullRow}
            {...listProps}
        />
    );
}

/**
 * A virtualized grid with as many columns as fit. Other props go to FlashList.
 *
 * @param {{ cardSize?: 'small' | 'large', renderCard: (item: object, width: number) => React.ReactNode }} props
 */
export function CardGrid(props) {
    const [size, handleLayout] = useLayoutSize();
    return (
        <View onLayout={handleLayout} style={styles.container}>
            {size && <SizedGrid width={size.width} {...props} />}
        </View>
    );
}
