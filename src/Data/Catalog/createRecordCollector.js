import { packDetails, packSummary } from './storedRows';
import { isBasicLand } from 'Domain/Cards/cardRelations';
import { identifyRecord } from 'Domain/Cards/identifyRecord';
import {
    hasUnrelatedFaces,
    isMomirCreature,
    isRebalanced,
    isRegularPrinting,
    listPrintedNames,
    listTokenReferences,
    mapDefinition,
    mapPrinting,
    scorePrinting
} from 'Domain/Cards/mapRecord';

function describeCard(record, identity) {
    const definition = mapDefinition(record, identity);
    return {
        definition,
        isDefinitionProvisional: hasUnrelatedFaces(record, identity),
        isBasicLand: isBasicLand(definition),
        isMomirCreature: isMomirCreature(record, definition),
        isRebalanced: isRebalanced(record),
        edhrecRank: Number(record.edhrec_rank) || null
    };
}

/**
 * Groups Scryfall records by card and by set. Printings are held as JSON text, which takes a fraction of the memory of
 * the arrays and is written to the shards as it is.
 */
export function createRecordCollector() {
    const cardsById = new Map();
    const setsByCode = new Map();

    function collectCard(record, identity) {
        let card = cardsById.get(identity.id);
        if (!card) {
            card = { isRegular: false, printedNames: [], tokenReferences: [], entries: [] };
            cardsById.set(identity.id, Object.assign(card, describeCard(record, identity)));
        } else if (card.isDefinitionProvisional) {
            Object.assign(card, describeCard(record, identity));
        }
        return card;
    }

    function collectSet(record, { setCode, setName, releasedAt }) {
        let set = setsByCode.get(setCode);
        if (!set) {
            const type = String(record.set_type ?? '');
            set = { code: setCode, name: setName, type, releasedAt, isDigital: true, entries: [] };
            setsByCode.set(setCode, set);
        }
        if (releasedAt < set.releasedAt) set.releasedAt = releasedAt;
        if (!record.digital) set.isDigital = false;
        return set;
    }

    function addPrinting(record, identity) {
        // Everything that throws on a malformed record comes before the first change.
        const printing = mapPrinting(record, identity);
        const score = scorePrinting(record, printing);
        const printedNames = listPrintedNames(record, identity);
        const tokenReferences = identity.kind === 'card' ? listTokenReferences(record) : [];
        const card = collectCard(record, identity);
        const set = collectSet(record, printing);

        const entry = {
            card,
            summaryJson: JSON.stringify(packSummary(printing)),
            detailsJson: JSON.stringify(packDetails(printing, score)),
            collectorNumber: printing.collectorNumber,
            rarity: printing.rarity,
            hasBoosterFlag: record.booster === true
        };
        card.entries.push(entry);
        if (identity.kind === 'card') set.entries.push(entry);

        printedNames.forEach((name) => card.printedNames.push(name));
        tokenReferences.forEach((reference) => card.tokenReferences.push(reference));
        card.isRegular ||= identity.kind === 'token' || isRegularPrinting(record);
        // A promo often has the date of its main set, and the lower score.
        const winsTie = printing.releasedAt === card.firstReleasedAt && score > card.firstScore;
        if (card.entries.length === 1 || printing.releasedAt < card.firstReleasedAt || winsTie) {
            card.firstScore = score;
            card.firstReleasedAt = printing.releasedAt;
            card.firstSetCode = set.code;
        }
    }

    return {
        cardsById,
        setsByCode,

        /** Throws when `record` is malformed. */
        addRecord: (record) => identifyRecord(record).forEach((identity) => addPrinting(record, identity))
    };
}
