import { memo } from 'react';

import { TokenImage } from '../TokenImage';
import { useManagers, useManagerState } from 'App/AppContext';
import { TileLabel } from 'Interface/Components';
import { describeDistinctly } from 'Interface/format/describeToken';
import { useCard } from 'Interface/hooks/useCard';
import { Touchable } from 'Interface/Primitives';

function Tile({ token, artist, artworkId, thumbnail, width }) {
    const { navigation } = useManagers();
    const faces = useManagerState('cards', (state) => state.tokens).map(({ face }) => face);
    const description = describeDistinctly(token.face, faces);

    return (
        <Touchable
            testID='token-tile'
            aria-label={[token.face.name, description, artist].filter(Boolean).join(', ')}
            onPress={() => navigation.openPage('TokenDetail', { tokenId: token.id, artworkId })}
        >
            <TokenImage isCustom={token.isCustom} face={token.face} source={thumbnail} width={width} />
            <TileLabel title={token.face.name} caption={description} highlightedText={artist} />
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
