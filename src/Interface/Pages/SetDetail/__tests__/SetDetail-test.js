import { act, screen } from '@testing-library/react-native';

import { SetDetail } from '../index';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

it.each([
    ['offers', 'emb', 'Ember Peaks', 1],
    ['does not offer', 'sta', 'Starfarers', 0]
])('%s a booster for the set %s', async (_, setCode, setName, expectedButtonCount) => {
    const app = await createTestApp();
    jest.spyOn(app.managers.images, 'prefetchImage').mockResolvedValue(null);
    await app.managers.catalog.updateCardData();

    renderInApp(<SetDetail route={{ params: { setCode } }} />, app);
    await act(() => app.managers.catalog.loadSetCards(setCode));

    expect(screen.getByRole('heading', { name: setName })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Print booster' })).toHaveLength(expectedButtonCount);
});
