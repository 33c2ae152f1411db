import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtworkDetails } from './ArtworkDetails';
import { ArtworkOverview } from './ArtworkOverview';
import { ArtworkPager } from './ArtworkPager';
import { FavoriteHeart } from './FavoriteHeart';
import { getPagerLayout, getSlideIndex } from './pagerLayout';
import { useTokenArtworks } from './useTokenArtworks';
import { useManagers } from 'App/AppContext';
import { IconButton, Page } from 'Interface/Components';
import { PrintControls, PrintProgress } from 'Interface/Widgets';

const MIN_OVERVIEW_ARTWORK_COUNT = 4;

function usePageSize() {
    const { width, height } = useWindowDimensions();
    const { top, right, bottom, left } = useSafeAreaInsets();
    return { width: width - left - right, height: height - top - bottom };
}

function HeaderActions({ card, isOverviewOpen, onToggleOverview, onOpenViewer }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const openEditor = () => navigation.openPage('CustomTokenEditor', { tokenId: card.id });

    return (
        <>
            {card.kind === 'custom' && (
                <IconButton icon={Pencil} size={22} label={t('tokenEditor.editTitle')} onPress={openEditor} />
            )}
            {card.artworks.length >= MIN_OVERVIEW_ARTWORK_COUNT && (
                <IconButton
                    icon={isOverviewOpen ? GalleryHorizontal : LayoutGrid}
                    size={22}
                    label={isOverviewOpen ? t('tokens.detail.closeOverview') : t('tokens.detail.overview')}
                    onPress={onToggleOverview}
                />
            )}
            <IconButton icon={Maximize2} size={22} label={t('tokens.viewer.open')} onPress={onOpenViewer} />
        </>
    );
}

export function TokenArtworks({ card, initialArtworkId }) {
    const { printQueue } = useManagers();
    const { slides, index, actions } = useTokenArtworks(card, initialArtworkId);
    const layout = getPagerLayout(usePageSize());
    const pagerRef = useRef(null);
    const [isDraggingHeart, setIsDraggingHeart] = useState(false);
    const [isOverviewOpen, setIsOverviewOpen] = useState(false);
    const [requestId, setRequestId] = useState(null);
    const { artwork, isFavorite } = slides[index];

    function handleHeartDrop(point) {
        pagerRef.current?.measureInWindow((x, y) => {
            const dropIndex = getSlideIndex(point.x - x, index, layout);
            const isOverPager = point.y >= y && point.y <= y + layout.height;
            if (isOverPager && slides[dropIndex]) actions.addFavorite(dropIndex);
        });
    }

    function showInPager(slideIndex) {
        actions.selectIndex(slideIndex);
        setIsOverviewOpen(false);
    }

    const headerActions = (
        <HeaderActions
            card={card}
            isOverviewOpen={isOverviewOpen}
            onToggleOverview={() => setIsOverviewOpen(!isOverviewOpen)}
            onOpenViewer={actions.openViewer}
        />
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
            footer={!isOverviewOpen && footer}
            isScrollable={false}
            isWide
        >
            {isOverviewOpen ? (
                <ArtworkOverview card={card} slides={slides} onSelectIndex={showInPager} />
            ) : (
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
            )}
        </Page>
    );
}
