import sharp from 'sharp';

import { runInSkiaScope } from '../Painting/skiaScope';
import { nodeGraphics } from 'test/fakes/nodeGraphics';

const EXIF_ROTATE_90 = 6;

it('applies the EXIF rotation that Android leaves on a picked photo', async () => {
    const photo = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'gray' } })
        .withMetadata({ orientation: EXIF_ROTATE_90 })
        .jpeg()
        .toBuffer();

    const width = runInSkiaScope(await nodeGraphics.loadSkia(), ({ decodeImage }) =>
        decodeImage(photo.toString('base64')).width()
    );

    expect(width).toBe(20);
});
