import { describeToken } from 'Interface/format/describeToken';

function summarizeCard({ kind, faces: [face] }) {
    return kind === 'card' ? face.typeLine : describeToken(face);
}

/** Returns a summary of `card`, with its rules when another of `candidates` would read the same. */
export function describeCandidate(card, candidates) {
    const summary = summarizeCard(card);
    const { text } = card.faces[0];
    const hasDuplicate = candidates.some(
        (other) => other !== card && other.name === card.name && summarizeCard(other) === summary
    );
    return hasDuplicate && text !== '' ? `${summary} · ${text.replace(/\n/g, ' ')}` : summary;
}
