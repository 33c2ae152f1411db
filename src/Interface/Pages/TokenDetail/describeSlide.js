import { describeArtwork } from 'Interface/format/describeArtwork';
import { i18n } from 'Utils/i18n';

/** Returns a slide's credit and preferences for screen readers. */
export function describeSlide({ artwork, status, isFavorite }) {
    const statusText = status !== 'eligible' && i18n.t(`tokens.statuses.${status}`);
    return [describeArtwork(artwork), statusText, isFavorite && i18n.t('tokens.detail.favorite')]
        .filter(Boolean)
        .join(', ');
}
