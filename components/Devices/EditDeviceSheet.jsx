import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useApiAction } from '../../hooks/useApiAction';
import { useApiForm } from '../../hooks/useApiForm';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import { useDeleteDeviceMutation, useUpdateDeviceMutation } from '../../store/devices/endpoints';
import { isLock } from '../../utils/devices';
import { joinParts } from '../../utils/text';
import { NAME_RULES } from '../../utils/validation';
import DeleteButton from '../DeleteButton';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';
import TextButton from '../TextButton';
import TextField from '../TextField';
import ImportanceToggle from './ImportanceToggle';

function EditDeviceForm({ device, onClose }) {
    const runAction = useApiAction();
    const [updateDevice] = useUpdateDeviceMutation();
    const [deleteDevice] = useDeleteDeviceMutation();
    const ids = { siteId: device.siteId, deviceId: device.id };

    async function handleSubmit(values) {
        await updateDevice({ ...ids, ...values }).unwrap();
        onClose();
    }

    const form = useApiForm({
        defaultValues: { name: device.name, isImportant: device.isImportant },
        onSubmit: handleSubmit,
    });
    useSheetGuard(form.formState.isDirty);

    async function handleDelete() {
        const isDeleted = await runAction(deleteDevice(ids), `${device.name} deleted`);
        if (isDeleted) router.dismissTo(`/sites/${device.siteId}`);
    }

    return (
        <>
            <TextField control={form.control} name="name" rules={NAME_RULES} label="Name" />
            <ImportanceToggle control={form.control} type={device.type} />
            <SubmitButton form={form} label="Save" />
            <DeleteButton
                label="Delete device"
                title={`Delete ${device.name}?`}
                message={`${isLock(device) ? 'Its rules and access codes are' : 'Its rules are'} removed too. Its history stays in Events.`}
                onConfirm={handleDelete}
            />
        </>
    );
}

export default function EditDeviceSheet({ visible, device, onClose }) {
    const subtitle = joinParts(
        `Serial ${device.serial}`,
        device.channel && `Channel ${device.channel}`,
    );

    function handlePairAnother() {
        onClose();
        router.push(`/sites/${device.siteId}/pair-device`);
    }

    return (
        <Sheet visible={visible} title="Edit device" subtitle={subtitle} onClose={onClose}>
            <EditDeviceForm device={device} onClose={onClose} />
            <TextButton
                label="Pair a new device"
                onPress={handlePairAnother}
                style={styles.pairButton}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    pairButton: { alignSelf: 'center' },
});
