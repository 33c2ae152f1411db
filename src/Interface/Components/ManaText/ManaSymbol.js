import { Text, View } from 'react-native';

import styles from './style';
import { colors } from 'res/themes';
import { manaColors } from 'res/themes/prints';

/** A Phyrexian symbol is the Phyrexian icon on each of its colors. */
function getVisibleParts(parts) {
    const lastPart = parts[parts.length - 1];
    if (parts.length === 1 || lastPart.code !== 'H') return parts;
    return parts.slice(0, -1).map(({ code }) => ({ code, icon: lastPart.icon }));
}

/** An inline view rests on the baseline, so the symbol is shifted down to center on the letters beside it. */
export function ManaSymbol({ symbol, size, textColor }) {
    const { hasCircle } = symbol;
    const color = hasCircle ? colors.textOnAccent : colors[textColor];
    const iconStyle = [styles.icon, { color, fontSize: size * (hasCircle ? 0.72 : 0.9) }];
    const codeStyle = [styles.code, { color, fontSize: size * 0.8, lineHeight: size }];

    return (
        <View aria-hidden style={[styles.container, { transform: [{ translateY: size * 0.15 }] }]}>
            <View style={[styles.symbol, hasCircle && styles.circle]}>
                {getVisibleParts(symbol.parts).map(({ code, icon }, index) => (
                    <View
                        key={index}
                        style={[
                            styles.part,
                            { width: icon ? size : size * Math.max(1, code.length * 0.48), height: size },
                            hasCircle && { backgroundColor: manaColors[code] ?? manaColors.generic }
                        ]}
                    >
                        <Text allowFontScaling={false} style={icon ? iconStyle : codeStyle}>
                            {icon ?? code}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
