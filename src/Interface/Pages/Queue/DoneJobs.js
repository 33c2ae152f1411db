import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JobLabel } from './JobLabel';
import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { Button, IconButton, Panel, Section } from 'Interface/Components';

const COLLAPSED_JOB_COUNT = 10;

export function DoneJobs() {
    const { t } = useTranslation();
    const { printQueue } = useManagers();
    const doneJobs = useManagerState('printQueue', (queue) => queue.doneJobs);
    const [isExpanded, setExpanded] = useState(false);
    const visibleJobs = isExpanded ? doneJobs : doneJobs.slice(0, COLLAPSED_JOB_COUNT);
    if (doneJobs.length === 0) return null;

    return (
        <View style={styles.doneSection}>
            <Section title={t('queue.done.title')}>
                {visibleJobs.map((job) => (
                    <Panel key={job.id} testID='done-job-row' style={[styles.row, styles.doneRow]}>
                        <View accessible style={styles.rowLabel}>
                            <JobLabel job={job} />
                        </View>
                        {!job.isSecret && (
                            <IconButton
                                icon={RotateCw}
                                size={20}
                                label={t('queue.done.printAgain', { title: job.title })}
                                onPress={() => printQueue.enqueueJobs([job])}
                            />
                        )}
                    </Panel>
                ))}
                {visibleJobs.length < doneJobs.length && (
                    <Button variant='plain' label={t('queue.done.showMore')} onPress={() => setExpanded(true)} />
                )}
            </Section>
        </View>
    );
}
