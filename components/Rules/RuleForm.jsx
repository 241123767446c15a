import { useWatch } from 'react-hook-form';
import { COLORS } from '../../constants/colors';
import { ACTIONS } from '../../constants/devices';
import { useApiForm } from '../../hooks/useApiForm';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import { isLock } from '../../utils/devices';
import {
    listActions,
    listTargetDevices,
    listTriggerDevices,
    listTriggerEvents,
    TRIGGER_PHRASES,
} from '../../utils/rules';
import { capitalize } from '../../utils/text';
import InlineMessage from '../InlineMessage';
import SubmitButton from '../SubmitButton';
import RuleClause from './RuleClause';

const TRIGGER_CLAUSE = {
    title: 'When',
    deviceField: 'triggerDeviceId',
    deviceLabel: 'Trigger device',
    valueField: 'triggerEvent',
    listValues: listTriggerEvents,
    getValueLabel: (triggerEvent) => capitalize(TRIGGER_PHRASES[triggerEvent]),
};

const ACTION_CLAUSE = {
    title: 'Then',
    deviceField: 'targetDeviceId',
    deviceLabel: 'Target device',
    valueField: 'action',
    listValues: listActions,
    getValueLabel: (action) => ACTIONS[action].label,
};

/** Returns a warning for a rule with which a stranger could disarm the site or open a lock. */
function getWarning(triggerDevice, { triggerEvent, action }) {
    if (!triggerDevice || triggerEvent !== 'open' || !['disarm', 'open'].includes(action)) {
        return null;
    }
    const warning = `Anyone who opens ${triggerDevice.name} sets this off, even an intruder.`;
    return isLock(triggerDevice) ? `${warning} A member or code is the safer trigger.` : warning;
}

export default function RuleForm({ rule, devices, onSubmit }) {
    const form = useApiForm({
        defaultValues: {
            triggerDeviceId: rule?.triggerDeviceId ?? null,
            triggerEvent: rule?.triggerEvent ?? null,
            targetDeviceId: rule?.targetDeviceId ?? null,
            action: rule?.action ?? null,
        },
        onSubmit,
    });
    const { control } = form;
    const values = useWatch({ control });
    const triggerDevice = devices.find(({ id }) => id === values.triggerDeviceId);
    const warning = getWarning(triggerDevice, values);
    useSheetGuard(form.formState.isDirty);

    return (
        <>
            <RuleClause
                control={control}
                clause={TRIGGER_CLAUSE}
                devices={listTriggerDevices(devices)}
            />
            <RuleClause
                control={control}
                clause={ACTION_CLAUSE}
                devices={listTargetDevices(devices, values.triggerDeviceId)}
            />
            {warning && (
                <InlineMessage icon="alert-triangle" color={COLORS.warning}>
                    {warning}
                </InlineMessage>
            )}
            <SubmitButton form={form} label="Save rule" />
        </>
    );
}
