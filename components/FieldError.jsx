import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { COLORS } from '../constants/colors';
import InlineMessage from './InlineMessage';

export default function FieldError({ message }) {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    if (!message) return null;
    return (
        <InlineMessage icon="alert-circle" color={COLORS.error}>
            {message}
        </InlineMessage>
    );
}
