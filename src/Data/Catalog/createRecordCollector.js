import { packPrinting, packSetCard } from './storedRows';
import { isBasicLand } from 'Domain/Cards/cardRelations';
import { identifyRecord } from 'Domain/Cards/identifyRecord';
import {
    hasUnrelatedFaces,
    isMomirCreature,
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
        edhrecRank: Number(record.edhrec_rank) || null
    };
}

/**
 * Groups Scryfall records by card and by set. Rows are held as JSON text, which takes a fraction of the memory of
 * the arrays and is written to the shards as it is.
 */
export function createRecordCollector() {
    const cardsById = new Map();
    const setsByCode = new Map();

    function collectCard(record, identity) {
        let card = cardsById.get(identity.id);
        if (!card) {
            card = { isRegular: false, printedNames: [], tokenReferences: [], printingRows: [] };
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
        const printedNames = listPrintedNames(record, identity);
        const tokenReferences = identity.kind === 'card' ? listTokenReferences(record) : [];
        const card = collectCard(record, identity);
        const set = collectSet(record, printing);

        card.printingRows.push(JSON.stringify(packPrinting(printing, scorePrinting(record, printing))));
        printedNames.forEach((name) => card.printedNames.push(name));
        tokenReferences.forEach((reference) => card.tokenReferences.push(reference));
        card.isRegular ||= identity.kind === 'token' || isRegularPrinting(record);
        if (card.printingRows.length === 1 || printing.releasedAt < card.firstReleasedAt) {
            card.firstReleasedAt = printing.releasedAt;
            card.firstSetCode = set.code;
        }
        if (identity.kind === 'card') {
            const flags = { isBasicLand: card.isBasicLand, hasBoosterFlag: record.booster === true };
            const row = JSON.stringify(packSetCard(card.definition, printing, flags));
            set.entries.push({ card, row, rarity: printing.rarity, hasBoosterFlag: flags.hasBoosterFlag });
        }
    }

    return {
        cardsById,
        setsByCode,

        /** Throws when `record` is malformed. */
        addRecord: (record) => identifyRecord(record).forEach((identity) => addPrinting(record, identity))
    };
}
