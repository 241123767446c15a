import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useApiForm } from '../../hooks/useApiForm';
import { useNow } from '../../hooks/useNow';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import { generateAccessCode } from '../../store/accessCodes/endpoints';
import { getPeriodError, resolvePeriod } from '../../utils/accessCodes';
import { LABEL_RULES } from '../../utils/validation';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';
import LockField from './LockField';
import ValidityField from './ValidityField';

export default function GenerateCodeForm({ site, locks, onGenerated }) {
    const dispatch = useDispatch();
    const now = useNow();

    async function handleSubmit({ lockId, label, validity }) {
        const { validFrom, validTo } = resolvePeriod(validity, site.timeZone, now);
        const input = {
            siteId: site.id,
            lockId,
            label,
            validFrom: validFrom.toISOString(),
            validTo: validTo.toISOString(),
        };
        onGenerated(await dispatch(generateAccessCode(input)).unwrap());
    }

    const form = useApiForm({
        defaultValues: { lockId: locks[0].id, validity: { preset: 'hour' }, label: '' },
        onSubmit: handleSubmit,
    });
    const { control } = form;
    const { value: validity, onChange } = useController({ control, name: 'validity' }).field;
    const period = resolvePeriod(validity, site.timeZone, now);
    const periodError = getPeriodError(period, now);
    useSheetGuard(Boolean(form.formState.dirtyFields.label) || validity.preset === 'custom');

    return (
        <>
            <LockField control={control} locks={locks} />
            <ValidityField
                preset={validity.preset}
                period={period}
                errorMessage={periodError}
                timeZone={site.timeZone}
                now={now}
                onChange={onChange}
            />
            <TextField
                control={control}
                name="label"
                rules={LABEL_RULES}
                label="Label (optional)"
                placeholder="Who or what it is for"
                returnKeyType="done"
            />
            <SubmitButton form={form} label="Generate" disabled={Boolean(periodError)} />
        </>
    );
}
