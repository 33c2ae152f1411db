import Heart from 'lucide-react-native/icons/heart';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { Button, IconButton, Text } from 'Interface/Components';
import { describeArtist } from 'Interface/format/describeArtwork';
import { Touchable } from 'Interface/Primitives';
import { TokenImage } from 'Interface/Widgets';

export function FavoriteTile({ entry, width, onPrint, onRemove }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { card, artwork } = entry;
    const { name } = card;

    return (
        <View testID='favorite-tile'>
            <Touchable onPress={() => navigation.openPage('TokenDetail', { tokenId: card.id, artworkId: artwork.id })}>
                <TokenImage
                    isCustom={card.kind === 'custom'}
                    face={card.faces[0]}
                    source={artwork.images[0]?.normal ?? null}
                    width={width}
                />
                <Text variant='captionStrong' numberOfLines={1} style={styles.name}>
                    {name}
                </Text>
                <Text variant='caption' color='textSecondary' numberOfLines={1}>
                    {describeArtist(artwork)}
                </Text>
            </Touchable>
            <View style={styles.tileActions}>
                <Button
                    variant='plain'
                    icon={Printer}
                    label={t('favorites.print')}
                    aria-label={t('favorites.printOne', { name })}
                    onPress={() => onPrint(entry)}
                    style={[styles.tileButton, styles.printButton]}
                />
                <IconButton
                    icon={Heart}
                    size={20}
                    color='favorite'
                    isFilled
                    label={t('favorites.removeOne', { name })}
                    onPress={() => onRemove(entry)}
                    style={styles.tileButton}
                />
            </View>
        </View>
    );
}
