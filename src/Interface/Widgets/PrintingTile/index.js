import { View } from 'react-native';

import styles from './style';
import { CardImage } from '../CardImage';
import { TileLabel } from 'Interface/Components';
import { getRarityColor } from 'Interface/format/describePrinting';
import { Touchable } from 'Interface/Primitives';

/** A thumbnail above a `title`, and a `caption` in the color of `rarity`. `outlineColor` marks the thumbnail. */
export function PrintingTile({ thumbnail, face, title, caption, rarity, outlineColor, width, ...touchableProps }) {
    return (
        <Touchable testID='printing-tile' aria-label={`${title}, ${caption}`} style={{ width }} {...touchableProps}>
            <View>
                <CardImage source={thumbnail} face={face} width={width} />
                {outlineColor && <View style={[styles.outline, { borderColor: outlineColor }]} />}
            </View>
            <TileLabel title={title} caption={caption} captionColor={getRarityColor(rarity)} />
        </Touchable>
    );
}
