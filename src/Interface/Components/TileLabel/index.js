import styles from './style';
import { ManaText } from '../ManaText';
import { Text } from '../Text';
import { colors } from 'res/themes';

const MAX_CAPTION_LINE_COUNT = 5;
const MAX_FONT_SCALE = 1.3;

/** The text below a thumbnail in a grid or strip of cards. `captionColor` is a color value. */
export function TileLabel({ title, caption, captionColor = colors.textSecondary, highlightedText }) {
    return (
        <>
            <Text
                testID='tile-title'
                variant='captionStrong'
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={2}
                style={styles.title}
            >
                {title}
            </Text>
            <ManaText
                variant='caption'
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={MAX_CAPTION_LINE_COUNT}
                style={[styles.caption, { color: captionColor }]}
            >
                {caption}
            </ManaText>
            {Boolean(highlightedText) && (
                <Text
                    variant='caption'
                    color='highlight'
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    numberOfLines={2}
                    style={styles.caption}
                >
                    {highlightedText}
                </Text>
            )}
        </>
    );
}
