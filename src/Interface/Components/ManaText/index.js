import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ManaSymbol } from './ManaSymbol';
import { Text } from '../Text';
import textStyles from '../Text/style';
import { splitManaText } from 'Domain/Printing/manaSymbols';
import { sizes } from 'res/themes';

function describeSegments(segments, t) {
    const describePart = ({ code, icon }) => (icon ? t(`prints.symbols.${code}`) : code);
    const describeSymbol = ({ parts }) => ` ${parts.map(describePart).join(t('prints.symbolSeparator'))}`;
    return segments
        .map(({ text, symbol }) => (symbol ? describeSymbol(symbol) : text))
        .join('')
        .replace(/ +/g, ' ')
        .trim();
}

/** A Text that draws the symbols in its string child, such as '{T}: Add {G}.', and reads them out in words. */
export function ManaText({ children, variant = 'body', color = 'textPrimary', style, ...textProps }) {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const segments = splitManaText(children);
    const { fontSize } = StyleSheet.flatten([textStyles[variant], style]);
    const { allowFontScaling = true, maxFontSizeMultiplier = sizes.maxFontScale } = textProps;
    const textScale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const symbolSize = Math.round(fontSize * textScale * 1.1);

    return (
        <Text variant={variant} color={color} style={style} aria-label={describeSegments(segments, t)} {...textProps}>
            {segments.map(({ text, symbol }, index) =>
                symbol ? <ManaSymbol key={index} symbol={symbol} size={symbolSize} textColor={color} /> : text
            )}
        </Text>
    );
}
