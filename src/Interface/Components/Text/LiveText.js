import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Text as NativeText } from 'react-native';

/** React Native's Text ignores `aria-live`, so this one announces each change of its string child. */
export function LiveText(textProps) {
    const text = textProps.children;
    const isLive = textProps['aria-live'] !== 'off';
    const previousText = useRef(text);

    useEffect(() => {
        if (isLive && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
        previousText.current = text;
    }, [isLive, text]);

    return <NativeText {...textProps} />;
}
