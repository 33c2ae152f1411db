import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles, { THUMBNAIL_WIDTH } from './style';
import { Icon, Text } from 'Interface/Components';
import { CardImage } from 'Interface/Widgets';

const CONTENT_ICONS = { card: FileText, photo: Camera, identity: VenetianMask, header: Tag, test: Ruler };
const STATUS_COLORS = { queued: 'textSecondary', printing: 'highlight', failed: 'danger', done: 'success' };

function describeJob(job, t) {
    const status = t(`queue.job.status.${job.status}`);
    const color = STATUS_COLORS[job.status];
    if (job.status === 'failed' || job.isSecret) return { text: status, color };
    if (job.isTextFallback) return { text: t('queue.job.textFallback', { status }), color: 'warning' };
    const { part = 'whole' } = job.content;
    return { text: part === 'whole' ? status : t(`queue.job.parts.${part}`, { status }), color };
}

/** The thumbnail, title and status of `job`, for a row container. */
export function JobLabel({ job }) {
    const { t } = useTranslation();
    const { text, color } = describeJob(job, t);

    return (
        <>
            {job.thumbnail ? (
                <CardImage source={job.thumbnail} width={THUMBNAIL_WIDTH} />
            ) : (
                <View style={styles.iconThumbnail}>
                    <Icon icon={job.isSecret ? EyeOff : CONTENT_ICONS[job.content.type]} size={20} />
                </View>
            )}
            <View style={styles.jobTexts}>
                <Text testID='job-title' variant='strong' numberOfLines={2}>
                    {job.title}
                </Text>
                <Text testID='job-status' variant='caption' color={color}>
                    {text}
                </Text>
            </View>
        </>
    );
}
