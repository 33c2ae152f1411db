import { planCardSheets } from '../planSheets';
import { createPrintFace } from 'test/printFixtures';

const TWO_FACES = [createPrintFace({ name: 'Front' }), createPrintFace({ name: 'Back' })];

const createImages = (name) => ({ normal: `${name}-normal`, art: `${name}-art` });

function createArtwork(id, fields) {
    return { id, printingId: `${id}-printing`, artist: 'Sample Studio A', images: [createImages(id)], ...fields };
}

function planSheets({ artworks = [createArtwork('first'), createArtwork('second')], card, content, isLargeText }) {
    return planCardSheets(
        { kind: 'card', layout: 'normal', faces: [createPrintFace()], artworks, printings: artworks, ...card },
        { part: 'whole', ...content },
        { isLargeText }
    );
}

it.each([
    ['the first artwork by default', {}, 'first-normal'],
    ['the requested artwork', { artworkId: 'second' }, 'second-normal'],
    ['the printing before the artwork', { artworkId: 'first', printingId: 'second-printing' }, 'second-normal'],
    ['the first artwork in place of a removed one', { artworkId: 'removed' }, 'first-normal'],
    ['the illustration for art only', { part: 'art' }, 'first-art'],
    ['no image for text only', { part: 'text' }, null]
])('selects %s', (_, content, expectedSource) => {
    expect(planSheets({ content })).toMatchObject([{ source: expectedSource, isTextFallback: false }]);
});

it('typesets the card around its illustration with Large text', () => {
    expect(planSheets({ isLargeText: true })).toMatchObject([{ type: 'typeset', source: 'first-art' }]);
});

it('typesets a token that shares its image with another token', () => {
    expect(planSheets({ card: { kind: 'token', layout: 'flip' } })).toMatchObject([{ type: 'typeset' }]);
});

it('plans one sheet per side of a double-faced card', () => {
    const artworks = [createArtwork('first', { images: [createImages('front'), createImages('back')] })];

    const sheets = planSheets({ artworks, card: { layout: 'transform', faces: TWO_FACES } });

    expect(sheets.map(({ source }) => source)).toEqual(['front-normal', 'back-normal']);
});

it('plans both halves of a split card on one sheet', () => {
    expect(planSheets({ card: { layout: 'split', faces: TWO_FACES } })).toMatchObject([{ faces: TWO_FACES }]);
});

it('reports a card without an image as a text fallback', () => {
    const sheets = planSheets({ artworks: [createArtwork('first', { images: [] })] });

    expect(sheets).toMatchObject([{ type: 'typeset', isTextFallback: true }]);
});

it('gives a custom token without a photo a type icon', () => {
    const sheets = planSheets({ artworks: [], card: { kind: 'custom' } });

    expect(sheets).toMatchObject([{ hasTypeIcon: true, isTextFallback: false }]);
});

it("typesets a custom token around the player's photo, without a credit", () => {
    const sheets = planSheets({ artworks: [createArtwork('photo', { isUser: true })], card: { kind: 'custom' } });

    expect(sheets).toMatchObject([{ type: 'typeset', source: 'photo-normal', artist: null }]);
});
