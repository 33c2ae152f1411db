import ImageOff from 'lucide-react-native/icons/image-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { Banner, Button, EmptyState, LoadingState, Page } from 'Interface/Components';
import { useAsyncResult } from 'Interface/hooks/useAsyncResult';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';
import { colors } from 'res/themes';

function StoryImage({ story }) {
    const { t } = useTranslation();
    const [size, handleLayout] = useLayoutSize();
    const scale = size && Math.min(size.width / story.width, size.height / story.height);

    return (
        <View onLayout={handleLayout} style={styles.imageArea}>
            {size && (
                <Image
                    testID='story-image'
                    alt={t('favorites.story.preview')}
                    source={{ uri: story.dataUrl }}
                    style={[styles.image, { width: story.width * scale, height: story.height * scale }]}
                />
            )}
        </View>
    );
}

function StoryPage({ onRetry }) {
    const { t } = useTranslation();
    const { favorites } = useManagers();
    const { status, value: story } = useAsyncResult(favorites.createStory);
    const retryAction = { label: t('favorites.story.retry'), onPress: onRetry };
    const shareButton = (
        <Button
            icon={Share2}
            label={t('favorites.story.share')}
            isDisabled={!story}
            onPress={() => favorites.shareStory(story)}
        />
    );

    return (
        <Page title={t('favorites.story.title')} footer={status !== 'failed' && shareButton}>
            {status === 'loading' && <LoadingState label={t('favorites.story.loading')} />}
            {status === 'failed' && (
                <EmptyState
                    icon={ImageOff}
                    tint={colors.danger}
                    title={t('favorites.story.failed.title')}
                    message={t('favorites.story.failed.message')}
                    action={retryAction}
                />
            )}
            {story?.missingImageCount > 0 && (
                <Banner
                    tone='warning'
                    message={t('favorites.story.missingImages', { count: story.missingImageCount })}
                    action={retryAction}
                />
            )}
            {story && <StoryImage story={story} />}
        </Page>
    );
}

export function FavoriteStory() {
    const [attemptIndex, setAttemptIndex] = useState(0);
    return <StoryPage key={attemptIndex} onRetry={() => setAttemptIndex(attemptIndex + 1)} />;
}
