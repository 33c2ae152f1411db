import { createTranscript } from '../createTranscript';

function collectHypotheses(results) {
    const transcript = createTranscript();
    for (const { partial, complete } of results) transcript.addResult(partial ?? complete, Boolean(complete));
    return transcript.getHypotheses();
}

it('replaces a partial result with the next one', () => {
    expect(collectHypotheses([{ partial: ['she van'] }, { partial: ['shivan dragon'] }])).toEqual(['shivan dragon']);
});

it('joins the alternatives of segments by rank', () => {
    const results = [{ complete: ['three', 'free'] }, { partial: ['knights', 'nights', 'lights'] }];

    expect(collectHypotheses(results)).toEqual(['three knights', 'free nights', 'three lights']);
});

it('keeps the partial result when the final result is empty', () => {
    expect(collectHypotheses([{ partial: ['clue'] }, { complete: [''] }])).toEqual(['clue']);
});

it('ignores a repeated final result', () => {
    expect(collectHypotheses([{ complete: ['clue'] }, { complete: ['clue'] }])).toEqual(['clue']);
});

it('keeps a word that is spoken again after a pause', () => {
    const results = [{ complete: ['two'] }, { partial: [' two'] }, { complete: [' two'] }];

    expect(collectHypotheses(results)).toEqual(['two two']);
});
