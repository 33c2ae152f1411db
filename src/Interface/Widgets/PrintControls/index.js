import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { MAX_QUANTITY } from 'Constants/cards';
import { Button, Stepper } from 'Interface/Components';

export function PrintControls({ onPrint }) {
    const { t } = useTranslation();
    const [quantity, setQuantity] = useState(1);

    return (
        <View style={styles.row}>
            <Stepper
                label={t('tokens.detail.quantity')}
                value={quantity}
                min={1}
                max={MAX_QUANTITY}
                onChange={setQuantity}
            />
            <Button
                icon={Printer}
                label={t('tokens.detail.print', { count: quantity })}
                onPress={() => onPrint(quantity)}
                style={styles.button}
            />
        </View>
    );
}
