import { i18n } from 'Utils/i18n';

export function describeArtist({ artist, isUser }) {
    if (isUser) return i18n.t('tokens.credit.ownPhoto');
    return artist || i18n.t('tokens.credit.unknown');
}

/** Returns the credit line of an artwork. */
export function describeArtwork(artwork) {
    return artwork.artist ? i18n.t('tokens.credit.illustratedBy', { artist: artwork.artist }) : describeArtist(artwork);
}
