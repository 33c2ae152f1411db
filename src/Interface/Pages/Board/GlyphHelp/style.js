import { StyleSheet } from 'react-native';

import { fonts } from 'res/themes';

export default StyleSheet.create({
    title: { marginTop: 10, fontFamily: fonts.semiBold, textAlign: 'center' },
    grid: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'space-evenly',
        paddingHorizontal: 8,
        paddingBottom: 4
    },
    cell: { width: '33.3%', alignItems: 'center' },
    name: { fontFamily: fonts.regular }
});
