import { createMomirManager } from '../MomirManager';
import { createRecord } from 'test/cardServer/sampleCards/createRecord';
import { createDownloadedFixture } from 'test/createCatalogFixture';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

const PICK_COUNT = 2000;
const REPRINT_COUNT = 20;

const createCreature = (name, illustration) =>
    createRecord({ name, illustration, cost: '1G', type: 'Creature — Bear', stats: '2/2' });

it('picks a creature with 20 printings as often as a creature with one', async () => {
    const reprints = Array.from({ length: REPRINT_COUNT }, (_, index) => createCreature('Reprinted Bear', index));
    const { catalog } = await createDownloadedFixture([...reprints, createCreature('Single Bear')]);
    const momir = createMomirManager({
        adapters: { random: createSeededRandom() },
        catalog,
        printQueue: { printCard: () => 'request' }
    });

    const results = await Promise.all(Array.from({ length: PICK_COUNT }, () => momir.printMomirCreature(2)));

    const reprintPickCount = results.filter(({ card }) => card.printings.length === REPRINT_COUNT).length;
    expect(reprintPickCount / PICK_COUNT).toBeCloseTo(0.5, 1);
});
