import * as libraryEnums from '@shopify/react-native-skia/lib/commonjs/skia/types';

import * as skiaEnums from '../Painting/skiaEnums';
import { runInSkiaScope } from '../Painting/skiaScope';

it('disposes tracked objects when drawing throws', () => {
    const object = { dispose: jest.fn() };

    function drawWithError({ trackObject }) {
        trackObject(object);
        throw new Error('draw failed');
    }

    expect(() => runInSkiaScope({}, drawWithError)).toThrow('draw failed');
    expect(object.dispose).toHaveBeenCalledTimes(1);
});

it.each(Object.keys(skiaEnums))("has the library's values for %s", (enumName) => {
    expect(libraryEnums[enumName]).toMatchObject(skiaEnums[enumName]);
});
