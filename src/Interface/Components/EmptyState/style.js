import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    container: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 420,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingVertical: 24
    },
    title: { marginTop: 12 },
    action: { alignSelf: 'stretch', marginTop: 16 }
});
