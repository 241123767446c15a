import { View } from 'react-native';
import { createFakePush } from '../../dev/fakePush';

// Tests set a value with `fireEvent(picker, 'select', date)`.
function FakeDateTimePicker({ visible, title, onChange, onClose, ...pickerProps }) {
    function handleSelect(date) {
        onChange(date);
        onClose();
    }
    return visible ? (
        <View aria-label={`${title} picker`} onSelect={handleSelect} {...pickerProps} />
    ) : null;
}

function FakeWebView(webViewProps) {
    return <View testID="web-view" {...webViewProps} />;
}

export function createFakeServices(apiUrl) {
    return {
        apiUrl,
        pushGateway: createFakePush(),
        signInWithProvider: jest.fn(async () => ({
            authorizationCode: 'code',
            codeVerifier: 'verifier',
            redirectUri: 'com.palisade.control://sign-in',
        })),
        shareText: jest.fn(async () => {}),
        DateTimePicker: FakeDateTimePicker,
        WebView: FakeWebView,
    };
}
