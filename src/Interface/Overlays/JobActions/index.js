import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Dialog, ListRow } from 'Interface/Components';

const ACTION_ICONS = { moveFirst: ArrowUpToLine, moveUp: ArrowUp, moveDown: ArrowDown, remove: Trash2 };

/** The actions on one queued job. Closes with the name of the chosen action. */
export function JobActions({ title, onClose }) {
    const { t } = useTranslation();
    return (
        <Dialog
            title={title}
            onClose={onClose}
            footer={<Button variant='secondary' label={t('common.cancel')} onPress={() => onClose()} />}
        >
            <View>
                {Object.entries(ACTION_ICONS).map(([name, icon]) => (
                    <ListRow
                        key={name}
                        icon={icon}
                        title={t(`queue.actions.${name}`)}
                        trailingIcon={null}
                        onPress={() => onClose(name)}
                    />
                ))}
            </View>
        </Dialog>
    );
}
