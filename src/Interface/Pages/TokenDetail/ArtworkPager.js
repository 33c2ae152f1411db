import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ArtworkSlide } from './ArtworkSlide';
import { describeSlide } from './describeSlide';
import styles from './style';
import { useArtworkPager } from './useArtworkPager';

/** Returns the props that make the pager one adjustable element, with an action for each of its gestures. */
function useAccessibilityProps({ slides, index, actions }) {
    const { t } = useTranslation();
    const { artwork, status, isFavorite } = slides[index];
    if (!artwork) return null;

    const handlers = {
        increment: () => actions.selectIndex(Math.min(index + 1, slides.length - 1)),
        decrement: () => actions.selectIndex(Math.max(index - 1, 0)),
        exclude: actions.toggleExclusion,
        pin: actions.togglePin,
        favorite: actions.toggleFavorite
    };
    const position = t('tokens.detail.position', { number: index + 1, total: slides.length });

    return {
        accessible: true,
        accessibilityRole: 'adjustable',
        'aria-label': t('tokens.detail.artwork'),
        'aria-valuetext': `${position}, ${describeSlide(slides[index])}`,
        accessibilityActions: [
            { name: 'increment' },
            { name: 'decrement' },
            { name: 'exclude', label: status === 'excluded' ? t('tokens.detail.include') : t('tokens.detail.exclude') },
            { name: 'pin', label: status === 'pinned' ? t('tokens.detail.unpin') : t('tokens.detail.pin') },
            { name: 'favorite', label: isFavorite ? t('favorites.remove') : t('favorites.add') }
        ],
        onAccessibilityAction: ({ nativeEvent }) => handlers[nativeEvent.actionName]()
    };
}

export function ArtworkPager({ ref, card, slides, index, layout, actions, isDropTarget }) {
    const { position, gesture } = useArtworkPager({ slides, index, layout, actions });
    const accessibilityProps = useAccessibilityProps({ slides, index, actions });
    const firstIndex = Math.max(0, index - layout.neighborCount);

    return (
        <View ref={ref} collapsable={false}>
            <GestureDetector gesture={gesture} touchAction='pan-y'>
                <View
                    testID='artwork-pager'
                    collapsable={false}
                    style={[styles.pager, { height: layout.height }]}
                    {...accessibilityProps}
                >
                    {slides.slice(firstIndex, index + layout.neighborCount + 1).map((slide, offset) => (
                        <ArtworkSlide
                            key={slide.artwork?.id ?? card.id}
                            card={card}
                            slide={slide}
                            index={firstIndex + offset}
                            position={position}
                            layout={layout}
                            isDropTarget={isDropTarget}
                        />
                    ))}
                </View>
            </GestureDetector>
        </View>
    );
}
