import { useController } from 'react-hook-form';
import { COLORS } from '../../constants/colors';
import { useApiForm } from '../../hooks/useApiForm';
import { useNow } from '../../hooks/useNow';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import {
    useSaveScheduleOverrideMutation,
    useUndoScheduleOverrideMutation,
} from '../../store/schedule/endpoints';
import { describeAmendment } from '../../utils/describeAmendment';
import { SCHEDULE_ACTION_OPTIONS } from '../../utils/schedule';
import FieldError from '../FieldError';
import SegmentedControl from '../SegmentedControl';
import StyledText from '../StyledText';
import SubmitButton from '../SubmitButton';
import AmendTimeCard from './AmendTimeCard';

export default function AmendForm({ site, onClose }) {
    const { at, action, originalAt, originalAction, overrideId } = site.nextEvent;
    const now = useNow();
    const [saveOverride] = useSaveScheduleOverrideMutation();
    const [undoOverride] = useUndoScheduleOverrideMutation();

    async function handleSubmit(values) {
        const matchesOriginal = values.newAt === originalAt && values.newAction === originalAction;
        const request = matchesOriginal
            ? undoOverride({ siteId: site.id, overrideId })
            : saveOverride({ siteId: site.id, originalAt, ...values });
        await request.unwrap();
        onClose();
    }

    const form = useApiForm({
        mode: 'onChange',
        defaultValues: { newAt: at, newAction: action },
        onSubmit: handleSubmit,
    });
    const { control, formState } = form;
    const newAction = useController({ control, name: 'newAction' }).field;
    const { field: newAt, fieldState } = useController({
        control,
        name: 'newAt',
        rules: { validate: (value) => new Date(value) > now || 'Choose a time in the future.' },
    });
    useSheetGuard(formState.isDirty);

    return (
        <>
            <AmendTimeCard
                site={site}
                value={newAt.value}
                isInvalid={fieldState.invalid}
                onChange={newAt.onChange}
            />
            <FieldError message={fieldState.error?.message} />
            <SegmentedControl
                label="Action"
                options={SCHEDULE_ACTION_OPTIONS}
                value={newAction.value}
                onChange={newAction.onChange}
            />
            {!fieldState.invalid && (
                <StyledText variant="caption" color={COLORS.secondaryText} aria-live="polite">
                    {describeAmendment(site, { at: newAt.value, action: newAction.value })}
                </StyledText>
            )}
            <SubmitButton
                form={form}
                label="Save change"
                disabled={!formState.isDirty || fieldState.invalid}
            />
        </>
    );
}
