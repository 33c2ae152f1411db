import { CardImage } from '../CardImage';
import { useAdapters } from 'App/AppContext';
import { CardPlaceholder } from 'Interface/Components';

/** The picture of any token. A custom token has no card image, so its photo is drawn in a frame. */
export function TokenImage({ isCustom, face, source, width }) {
    const { files } = useAdapters();
    if (isCustom) return <CardPlaceholder face={face} photoUri={source && files.getFileUri(source)} width={width} />;
    return <CardImage face={face} source={source} width={width} />;
}
