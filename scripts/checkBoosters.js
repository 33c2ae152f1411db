// Usage: node -r ./scripts/registerBabel.js scripts/checkBoosters.js [bulk file]
// Draws boosters from every set that offers one, and exits 1 if any is invalid.
import { openBulkCatalog } from './openBulkCatalog';
import { BOOSTER_CARD_COUNT, canFillBooster, drawBooster } from 'Domain/Cards/booster';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

const BOOSTERS_PER_SET = 50;

function isValidBooster(booster) {
    const names = new Set(booster.map(({ name }) => name));
    return names.size === BOOSTER_CARD_COUNT && booster.every(({ isInBooster }) => isInBooster);
}

async function checkBoosters(bulkFilePath) {
    const { catalog } = await openBulkCatalog(bulkFilePath);
    const random = createSeededRandom();
    const sets = await catalog.loadSets();
    const boosterSets = sets.filter(canFillBooster);

    for (const { code } of boosterSets) {
        const setCards = await catalog.loadSetCards(code);
        const boosters = Array.from({ length: BOOSTERS_PER_SET }, () => drawBooster(setCards, random));
        if (!boosters.every(isValidBooster)) {
            console.error(`Set ${code} yields an invalid booster`);
            process.exitCode = 1;
        }
    }
    console.log(`Checked ${BOOSTERS_PER_SET} boosters from each of ${boosterSets.length} of ${sets.length} sets`);
}

checkBoosters(process.argv[2]);
