import { View } from 'react-native';

import styles from './style';

export function Panel({ style, ...viewProps }) {
    return <View style={[styles.panel, style]} {...viewProps} />;
}
