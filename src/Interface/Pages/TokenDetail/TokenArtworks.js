import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtworkDetails } from './ArtworkDetails';
import { ArtworkPager } from './ArtworkPager';
import { FavoriteHeart } from './FavoriteHeart';
import { getPagerLayout, getSlideIndex } from './pagerLayout';
import { PrintControls } from './PrintControls';
import { useTokenArtworks } from './useTokenArtworks';
import { useManagers } from 'App/AppContext';
import { IconButton, Page } from 'Interface/Components';
import { PrintProgress } from 'Interface/Widgets';

function usePageSize() {
    const { width, height } = useWindowDimensions();
    const { top, right, bottom, left } = useSafeAreaInsets();
    return { width: width - left - right, height: height - top - bottom };
}

export function TokenArtworks({ card, initialArtworkId }) {
    const { t } = useTranslation();
    const { navigation, printQueue } = useManagers();
    const { slides, index, actions } = useTokenArtworks(card, initialArtworkId);
    const layout = getPagerLayout(usePageSize());
    const pagerRef = useRef(null);
    const [isDraggingHeart, setIsDraggingHeart] = useState(false);
    const [requestId, setRequestId] = useState(null);
    const { artwork, isFavorite } = slides[index];

    function handleHeartDrop(point) {
        pagerRef.current?.measureInWindow((x, y) => {
            const dropIndex = getSlideIndex(point.x - x, index, layout);
            const isOverPager = point.y >= y && point.y <= y + layout.height;
            if (isOverPager && slides[dropIndex]) actions.addFavorite(dropIndex);
        });
    }

    const headerActions = (
        <>
            {card.kind === 'custom' && (
                <IconButton
                    icon={Pencil}
                    size={22}
                    label={t('tokenEditor.editTitle')}
                    onPress={() => navigation.openPage('CustomTokenEditor', { tokenId: card.id })}
                />
            )}
            <IconButton icon={Maximize2} size={22} label={t('tokens.viewer.open')} onPress={actions.openViewer} />
        </>
    );
    const footer = (
        <>
            {requestId !== null && <PrintProgress requestId={requestId} />}
            {artwork && (
                <FavoriteHeart
                    isFavorite={isFavorite}
                    onDragChange={setIsDraggingHeart}
                    onDrop={handleHeartDrop}
                    onPress={actions.toggleFavorite}
                />
            )}
            <PrintControls onPrint={(quantity) => setRequestId(printQueue.printCard(card, { quantity, artwork }))} />
        </>
    );

    return (
        <Page
            testID='token-detail'
            title={card.name}
            actions={headerActions}
            footer={footer}
            isScrollable={false}
            isWide
        >
            <ScrollView alwaysBounceVertical={false}>
                <ArtworkPager
                    ref={pagerRef}
                    card={card}
                    slides={slides}
                    index={index}
                    layout={layout}
                    actions={actions}
                    isDropTarget={isDraggingHeart}
                />
                <ArtworkDetails card={card} slides={slides} index={index} onSelectIndex={actions.selectIndex} />
            </ScrollView>
        </Page>
    );
}
