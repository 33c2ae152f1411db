import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { EmptyQueue } from './EmptyQueue';
import { JobList } from './JobList';
import { useQueue } from './useQueue';
import { Button, IconButton, Page } from 'Interface/Components';

export function Queue() {
    const { t } = useTranslation();
    const { isEmpty, canPause, canResume, pauseQueue, resumeQueue, confirmClear } = useQueue();
    const buttonProps = canResume
        ? { label: t('queue.resume'), icon: Play, onPress: resumeQueue }
        : { label: t('queue.pause'), icon: Pause, variant: 'secondary', onPress: pauseQueue };

    return (
        <Page
            title={t('queue.title')}
            testID='queue-page'
            isScrollable={isEmpty}
            actions={!isEmpty && <IconButton icon={Trash2} label={t('queue.clear.label')} onPress={confirmClear} />}
            footer={(canPause || canResume) && <Button {...buttonProps} />}
        >
            {isEmpty ? <EmptyQueue /> : <JobList />}
        </Page>
    );
}
