import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useApiForm } from '../../hooks/useApiForm';
import { usePairDeviceMutation } from '../../store/devices/endpoints';
import { toastShown } from '../../store/toast/slice';
import { DEVICE_TYPE_OPTIONS } from '../../utils/deviceOptions';
import { isOutput, isSensor } from '../../utils/devices';
import { CHANNEL_RULES, NAME_RULES, SERIAL_RULES } from '../../utils/validation';
import LeaveGuard from '../LeaveGuard';
import ScrollContent from '../ScrollContent';
import SelectField from '../SelectField';
import Spacer from '../Spacer';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';
import ImportanceToggle from './ImportanceToggle';

const canHaveChannel = (type) => isOutput({ type }) || isSensor({ type });

export default function PairDeviceForm({ site }) {
    const dispatch = useDispatch();
    const [pairDevice] = usePairDeviceMutation();

    async function handleSubmit({ channel, ...values }) {
        const hasChannel = canHaveChannel(values.type) && channel.trim() !== '';
        const device = await pairDevice({
            siteId: site.id,
            ...values,
            channel: hasChannel ? Number(channel) : null,
        }).unwrap();
        dispatch(toastShown({ tone: 'success', title: `${device.name} paired` }));
        router.dismissTo(`/sites/${site.id}`);
    }

    const form = useApiForm({
        defaultValues: { type: 'cctv', serial: '', name: '', channel: '', isImportant: false },
        onSubmit: handleSubmit,
    });
    const {
        control,
        formState: { isDirty, isSubmitting },
    } = form;
    const type = useWatch({ control, name: 'type' });

    function handleTypeChange(chosenType) {
        form.setValue('type', chosenType);
        form.setValue('isImportant', chosenType === 'floodSensor');
    }

    return (
        <ScrollContent gap={12}>
            <SelectField
                label="Type"
                options={DEVICE_TYPE_OPTIONS}
                value={type}
                onChange={handleTypeChange}
            />
            <TextField
                control={control}
                name="serial"
                rules={SERIAL_RULES}
                label="Serial number"
                hint="It is printed on the device’s label."
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
            />
            {canHaveChannel(type) && (
                <TextField
                    control={control}
                    name="channel"
                    rules={CHANNEL_RULES}
                    label="Controller channel (optional)"
                    hint="For something wired to a controller, enter the controller’s serial number and the terminal’s number."
                    inputMode="numeric"
                />
            )}
            <TextField control={control} name="name" rules={NAME_RULES} label="Name" />
            <ImportanceToggle control={control} type={type} />
            <Spacer />
            <SubmitButton form={form} label="Pair" />
            <LeaveGuard hasUnsavedChanges={isDirty && !isSubmitting} />
        </ScrollContent>
    );
}
