import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';

import { DraftPreview } from './DraftPreview';
import styles from './style';
import { useAdapters, useManagers } from 'App/AppContext';
import { MAX_PHOTO_COUNT } from 'Domain/Cards/tokenDraft';
import { Banner, Icon, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { colors } from 'res/themes';

function PhotoTile({ path, number, isSelected, onSelect, onRemove }) {
    const { t } = useTranslation();
    const { files } = useAdapters();
    return (
        <View style={styles.photoCell}>
            <Touchable
                aria-label={t('tokenEditor.photos.preview', { number })}
                aria-selected={isSelected}
                onPress={onSelect}
                style={[styles.photoTile, isSelected && styles.selectedTile]}
            >
                <Image source={{ uri: files.getFileUri(path) }} style={styles.photo} />
            </Touchable>
            {isSelected && (
                <Touchable
                    aria-label={t('tokenEditor.photos.remove', { number })}
                    onPress={onRemove}
                    style={styles.removeButton}
                >
                    <View style={styles.removeBadge}>
                        <Icon icon={X} size={16} color='textPrimary' />
                    </View>
                </Touchable>
            )}
        </View>
    );
}

function AddPhotoTile({ isBusy, onPress }) {
    const { t } = useTranslation();
    return (
        <Touchable
            aria-label={t('tokenEditor.photos.add')}
            isDisabled={isBusy}
            onPress={onPress}
            style={[styles.photoCell, styles.addTile]}
        >
            {isBusy ? <ActivityIndicator color={colors.link} /> : <Icon icon={ImagePlus} size={26} />}
            <Text variant='caption' color='link' maxFontSizeMultiplier={1.2} isCentered>
                {t('tokenEditor.photos.add')}
            </Text>
        </Touchable>
    );
}

/** The print preview beside the draft's photos. The selected photo is the one that is previewed and removable. */
export function ArtworkSection({ control, isPicking, onPickingChange }) {
    const { t } = useTranslation();
    const { permissions } = useAdapters();
    const { tokenEditor } = useManagers();
    const { field } = useController({ control, name: 'photoPaths' });
    const [selectedPath, setSelectedPath] = useState(null);
    const [errorCode, setErrorCode] = useState(null);
    const paths = field.value;
    const previewedPath = paths.includes(selectedPath) ? selectedPath : paths[0];
    const settingsAction = { label: t('tokenEditor.photos.openSettings'), onPress: permissions.openSystemSettings };

    async function addPhotos() {
        onPickingChange(true);
        const result = await tokenEditor.pickPhotos(MAX_PHOTO_COUNT - paths.length);
        field.onChange([...paths, ...result.paths]);
        setSelectedPath(result.paths[0] ?? selectedPath);
        setErrorCode(result.errorCode);
        onPickingChange(false);
    }

    return (
        <>
            <View style={styles.columns}>
                <DraftPreview control={control} photoPath={previewedPath} />
                <View style={[styles.field, styles.column]}>
                    <Text variant='caption' color='textSecondary'>
                        {t('tokenEditor.fields.photos', { maxCount: MAX_PHOTO_COUNT })}
                    </Text>
                    <View
                        style={[styles.photoGrid, paths.length === 0 && styles.emptyGrid, isPicking && styles.locked]}
                    >
                        {paths.map((path, index) => (
                            <PhotoTile
                                key={path}
                                path={path}
                                number={index + 1}
                                isSelected={path === previewedPath}
                                onSelect={() => setSelectedPath(path)}
                                onRemove={() => field.onChange(paths.filter((otherPath) => otherPath !== path))}
                            />
                        ))}
                        {paths.length < MAX_PHOTO_COUNT && <AddPhotoTile isBusy={isPicking} onPress={addPhotos} />}
                    </View>
                </View>
            </View>
            {errorCode !== null && (
                <Banner
                    tone='warning'
                    message={t(`tokenEditor.photoErrors.${errorCode}`, { maxCount: MAX_PHOTO_COUNT })}
                    action={errorCode === 'permissionDenied' ? settingsAction : undefined}
                />
            )}
        </>
    );
}
