import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { Banner, Button, FactRow } from 'Interface/Components';
import { CardDataProgress } from 'Interface/Widgets';
import { colors } from 'res/themes';

/** `step` is an item of `useSetupSteps`. With `isNext`, its button is the dialog's primary one. */
export function SetupStep({ step, isNext }) {
    const { t } = useTranslation();
    const { name, icon, text, error, isDone, isDownloading, action } = step;
    const title = t(`onboarding.checklist.${name}.title`);
    if (isDone) return <FactRow icon={Check} tint={colors.success} title={title} text={text} />;

    return (
        <View style={styles.step}>
            <FactRow icon={icon} title={title} text={text} />
            {error && <Banner tone='danger' {...error} />}
            {isDownloading ? <CardDataProgress /> : <Button variant={isNext ? 'primary' : 'secondary'} {...action} />}
        </View>
    );
}
