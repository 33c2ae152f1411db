import { createCardRequest } from 'Domain/Printing/Queue/createJobs';
import { MAX_STORY_CARD_COUNT } from 'Rendering/Story/layoutStory';
import { renderStory } from 'Rendering/Story/renderStory';
import { i18n } from 'Utils/i18n';
import { raceTimeout } from 'Utils/time';

/**
 * @typedef {object} FavoriteEntry
 * @property {import('Domain/Cards/types').Card} card
 * @property {import('Domain/Cards/types').Artwork} artwork
 * @property {number} favoritedAt
 */

const IMAGE_TIMEOUT_MS = 10000;
const STORY_FILE_NAME = 'spellslip-favorites';

function createStoryTexts(count, total) {
    return {
        heading: i18n.t('favorites.story.heading', { count }),
        subheading:
            count < total
                ? i18n.t('favorites.story.partialSubheading', { count, total })
                : i18n.t('favorites.story.subheading', { count }),
        footer: i18n.t('favorites.story.footer'),
        copyright: i18n.t('favorites.story.copyright')
    };
}

/** Prints and shares the favorites that the artwork manager stores. */
export function createFavoriteManager({ adapters, notices, cards, artworks, images, printQueue }) {
    const { clock, files, graphics, share } = adapters;

    /** A token's id changes when an update rewords its rules, so the other tokens of its name are searched too. */
    async function loadEntry({ artworkId, cardId, cardName, favoritedAt }) {
        const sameNameTokens = cards.store.getState().tokens.filter(({ face }) => face.name === cardName);
        for (const candidateId of new Set([cardId, ...sameNameTokens.map(({ id }) => id)])) {
            const card = await cards.loadCard(candidateId);
            const artwork = card?.artworks.find(({ id }) => id === artworkId);
            if (artwork) return { card, artwork, favoritedAt };
        }
        return null;
    }

    /**
     * Omits the favorites that the card data lacks. They stay stored, and return with the next download.
     *
     * @returns {Promise<FavoriteEntry[]>}
     */
    async function loadEntries(favorites) {
        return (await Promise.all(favorites.map(loadEntry))).filter(Boolean);
    }

    function printEntries(entries) {
        const requests = entries.map(({ card, artwork }) => createCardRequest(card, artwork, 'whole'));
        return printQueue.enqueueJobs(requests, { priority: 'batch' });
    }

    /** Resolves null when the image cannot be downloaded in time. */
    function readImage(source) {
        const content = images
            .cacheImage(source, { isUrgent: true })
            .then(files.readBase64)
            .catch(() => null);
        return raceTimeout(clock, content, IMAGE_TIMEOUT_MS, () => null);
    }

    async function createStoryCard({ card, artwork }) {
        const [imageSet] = artwork.images;
        return {
            face: card.faces[0],
            credit: artwork.isUser ? i18n.t('favorites.story.customCredit') : artwork.artist,
            isPhoto: artwork.isUser,
            imageBase64: imageSet ? await readImage(imageSet.normal) : null
        };
    }

    /** Draws the latest favorites. `missingImageCount` of them show a name instead of their image. */
    async function createStory() {
        const entries = await loadEntries(artworks.store.getState().favorites);
        const storyCards = await Promise.all(entries.slice(0, MAX_STORY_CARD_COUNT).map(createStoryCard));
        const texts = createStoryTexts(storyCards.length, entries.length);
        const image = await renderStory(graphics, { cards: storyCards, texts });
        return { ...image, missingImageCount: storyCards.filter(({ imageBase64 }) => imageBase64 === null).length };
    }

    async function shareStory({ dataUrl }) {
        try {
            await share.shareJpeg(dataUrl, STORY_FILE_NAME);
        } catch {
            notices.showNotice({ message: i18n.t('favorites.story.shareFailed'), tone: 'danger' });
        }
    }

    return { loadEntries, printEntries, createStory, shareStory };
}
