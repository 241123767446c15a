import { splitCameraAddress, validateCameraAddress } from '../../utils/cameraForm';
import FieldGroupLabel from '../FieldGroupLabel';
import InlineMessage from '../InlineMessage';
import TextField from '../TextField';

// The phone must neither correct these nor offer the member's own sign-in for them.
const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

export default function CameraFields({ form, hasSavedCredentials }) {
    const credentialProps = {
        ...VERBATIM_INPUT_PROPS,
        control: form.control,
        placeholder: hasSavedCredentials ? 'Saved' : 'If the camera asks for one',
    };

    function moveCredentials() {
        for (const [name, value] of Object.entries(splitCameraAddress(form.getValues('rtspUrl')))) {
            form.setValue(name, value, { shouldDirty: true });
        }
    }

    return (
        <>
            <FieldGroupLabel>Camera (optional)</FieldGroupLabel>

            <TextField
                control={form.control}
                name="rtspUrl"
                rules={{ validate: validateCameraAddress, onBlur: moveCredentials }}
                label="RTSP URL"
                placeholder="rtsp://192.168.1.64/stream"
                inputMode="url"
                {...VERBATIM_INPUT_PROPS}
            />
            <TextField name="rtspUsername" label="Username" {...credentialProps} />
            <TextField name="rtspPassword" label="Password" secureTextEntry {...credentialProps} />
            <InlineMessage icon="shield-lock-outline">
                {hasSavedCredentials
                    ? 'Leave both blank to keep the saved ones. Enter both to change them, or if the camera’s host or port changes.'
                    : 'The username and password are stored encrypted and never shown again.'}
            </InlineMessage>
        </>
    );
}
