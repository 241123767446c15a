import { useApiForm } from '../../hooks/useApiForm';
import { getCameraDefaults, omitUnchangedCamera } from '../../utils/cameraForm';
import { getPhoneTimeZone } from '../../utils/time';
import { NAME_RULES } from '../../utils/validation';
import LeaveGuard from '../LeaveGuard';
import CameraFields from '../LiveView/CameraFields';
import ScrollContent from '../ScrollContent';
import Spacer from '../Spacer';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';
import TimeZoneField from './TimeZoneField';

/** Without a `site` it is the form for a new one. `children` follow the Save button. */
export default function SiteForm({ site, onSubmit, children }) {
    const form = useApiForm({
        defaultValues: {
            name: site?.name ?? '',
            timeZone: site?.timeZone ?? getPhoneTimeZone(),
            ...getCameraDefaults(site),
        },
        onSubmit: (values) => onSubmit(omitUnchangedCamera(values, form.formState.defaultValues)),
    });
    const { isDirty, isSubmitting } = form.formState;
    const canEditCamera = !site || site.permissions.canEditCamera;

    return (
        <ScrollContent gap={12}>
            <TextField
                control={form.control}
                name="name"
                rules={NAME_RULES}
                label="Name"
                placeholder="For example, North yard"
                autoCapitalize="words"
            />
            <TimeZoneField control={form.control} />
            {canEditCamera && (
                <CameraFields form={form} hasSavedCredentials={site?.hasRtspCredentials} />
            )}
            <Spacer />
            <SubmitButton form={form} label="Save" />
            {children}
            <LeaveGuard hasUnsavedChanges={isDirty && !isSubmitting} />
        </ScrollContent>
    );
}
