import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CardPicture } from './CardPicture';
import { MadeTokens } from './MadeTokens';
import { PrintingCredit } from './PrintingCredit';
import { PrintingStrip } from './PrintingStrip';
import { SeatArtLink } from './SeatArtLink';
import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { FacePanel, IconButton, Page, SegmentedControl } from 'Interface/Components';
import { PrintControls, PrintProgress } from 'Interface/Widgets';

const PRINT_PARTS = ['whole', 'art', 'text'];
const PHONE_TILE_WIDTH = 88;
const TABLET_TILE_WIDTH = 128;

function PrintFooter({ card, printing, part, onPartChange }) {
    const { t } = useTranslation();
    const { printQueue } = useManagers();
    const [requestId, setRequestId] = useState(null);
    const printCard = (quantity) => setRequestId(printQueue.printCard(card, { quantity, part, artwork: printing }));

    return (
        <>
            {requestId && <PrintProgress requestId={requestId} />}
            <SegmentedControl
                label={t('cards.detail.part')}
                options={PRINT_PARTS.map((value) => ({ value, label: t(`cards.detail.parts.${value}`) }))}
                value={part}
                onChange={onPartChange}
            />
            <PrintControls onPrint={printCard} />
        </>
    );
}

function RelatedCards({ card, printing }) {
    const tileWidth = useManagerState('navigation', (state) => (state.isTablet ? TABLET_TILE_WIDTH : PHONE_TILE_WIDTH));

    return (
        <>
            {card.tokenIds.length > 0 && <MadeTokens tokenIds={card.tokenIds} tileWidth={tileWidth} />}
            {card.printings.length > 1 && (
                <PrintingStrip card={card} printingId={printing.printingId} tileWidth={tileWidth} />
            )}
        </>
    );
}

export function CardPage({ card, printing }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const isTablet = useManagerState('navigation', (state) => state.isTablet);
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    // The two sides of a double-faced card need the whole width of an upright tablet.
    const hasColumns = isTablet && (isLandscape || printing.images.length < 2);
    const [part, setPart] = useState('whole');
    const scrollRef = useRef(null);
    const openViewer = () => navigation.openOverlay('CardViewer', { card, artwork: printing });

    // Both choices change the picture at the top of the page.
    useEffect(() => {
        scrollRef.current.scrollTo({ y: 0 });
    }, [part, printing.printingId]);

    return (
        <Page
            testID='card-detail'
            title={card.name}
            actions={<IconButton icon={Maximize2} size={22} label={t('tokens.viewer.open')} onPress={openViewer} />}
            footer={<PrintFooter card={card} printing={printing} part={part} onPartChange={setPart} />}
            isScrollable={false}
            isWide
        >
            <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
                <View style={hasColumns ? styles.columns : styles.stack}>
                    <View style={[styles.pictureColumn, hasColumns && styles.fill]}>
                        <CardPicture card={card} printing={printing} part={part} onPress={openViewer} />
                        <PrintingCredit printing={printing} />
                    </View>
                    <View style={[styles.stack, hasColumns && styles.fill]}>
                        {card.faces.map((face, index) => (
                            <FacePanel key={index} face={face} />
                        ))}
                        <SeatArtLink card={card} printing={printing} />
                        {isLandscape && <RelatedCards card={card} printing={printing} />}
                    </View>
                </View>
                {!isLandscape && <RelatedCards card={card} printing={printing} />}
            </ScrollView>
        </Page>
    );
}
