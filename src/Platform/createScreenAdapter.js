/** Wraps @sayem314/react-native-keep-awake and react-native-bootsplash. */
export function createScreenAdapter(keepAwake, bootSplash) {
    return {
        setKeepAwake(isKeptAwake) {
            if (isKeptAwake) keepAwake.activateKeepAwake();
            else keepAwake.deactivateKeepAwake();
        },
        hideLaunchScreen: () => bootSplash.hide({ fade: true })
    };
}
