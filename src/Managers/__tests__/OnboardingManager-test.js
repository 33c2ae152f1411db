import { getHintTopic } from 'Domain/Onboarding/hints';
import { createTestApp } from 'test/createTestApp';

const readHintTopic = ({ managers }) => getHintTopic(managers.onboarding.store.getState());

it('starts with the life hint', async () => {
    expect(readHintTopic(await createTestApp())).toBe('life');
});

it('requests no permission at launch', async () => {
    expect((await createTestApp()).adapters.permissions.requestedNames).toEqual([]);
});

it('skips the hint of a board gesture that was used before its turn', async () => {
    const app = await createTestApp();

    app.managers.board.performGesture({ type: 'twoFingerSwipe' });
    ['lifeTap', 'stripCommit', 'microphoneTap', 'glyph', 'dialUndo'].forEach(app.managers.onboarding.recordGesture);

    expect(readHintTopic(app)).toBeNull();
});

it('keeps a hint retired after a restart', async () => {
    const { managers, fileSystem } = await createTestApp();
    managers.onboarding.recordGesture('lifeTap');
    await managers.userStorage.flushDocuments();

    expect(readHintTopic(await createTestApp({ fileSystem }))).toBe('damage');
});

it('has no hint once hints are hidden', async () => {
    const app = await createTestApp();

    app.managers.onboarding.hideHints();

    expect(readHintTopic(app)).toBeNull();
});
