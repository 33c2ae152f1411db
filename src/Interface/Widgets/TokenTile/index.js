import { memo } from 'react';

import styles from './style';
import { TokenImage } from '../TokenImage';
import { useManagers } from 'App/AppContext';
import { Text } from 'Interface/Components';
import { describeToken } from 'Interface/format/describeToken';
import { useCard } from 'Interface/hooks/useCard';
import { Touchable } from 'Interface/Primitives';

function Tile({ token, artist, artworkId, thumbnail, width }) {
    const { navigation } = useManagers();
    const description = describeToken(token.face);

    return (
        <Touchable
            testID='token-tile'
            aria-label={[token.face.name, description, artist].filter(Boolean).join(', ')}
            onPress={() => navigation.openPage('TokenDetail', { tokenId: token.id, artworkId })}
        >
            <TokenImage isCustom={token.isCustom} face={token.face} source={thumbnail} width={width} />
            <Text variant='captionStrong' numberOfLines={2} style={styles.name}>
                {token.face.name}
            </Text>
            <Text variant='caption' color='textSecondary' numberOfLines={2} style={styles.caption}>
                {description}
            </Text>
            {Boolean(artist) && (
                <Text variant='caption' color='highlight' numberOfLines={1} style={styles.caption}>
                    {artist}
                </Text>
            )}
        </Touchable>
    );
}

/** Shows and opens the artwork by `artist`, which the token's summary does not hold. */
function ArtistTile({ token, artist, width }) {
    const { card } = useCard(token.id);
    const artwork = card?.artworks.find((candidate) => candidate.artist === artist);
    return (
        <Tile
            token={token}
            artist={artist}
            artworkId={artwork?.id}
            thumbnail={artwork?.images[0]?.small ?? null}
            width={width}
        />
    );
}

export const TokenTile = memo(({ token, artist, width }) =>
    artist ? (
        <ArtistTile token={token} artist={artist} width={width} />
    ) : (
        <Tile token={token} thumbnail={token.thumbnail} width={width} />
    )
);
