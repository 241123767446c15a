import { useController } from 'react-hook-form';
import { useApiForm } from '../../hooks/useApiForm';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import { SCHEDULE_ACTION_OPTIONS } from '../../utils/schedule';
import FieldError from '../FieldError';
import SegmentedControl from '../SegmentedControl';
import SubmitButton from '../SubmitButton';
import EntryTimeField from './EntryTimeField';
import WeekdayPicker from './WeekdayPicker';

// A duplicate is reported on `time`, and a change of day resolves it too.
const WEEKDAY_RULES = { required: 'Choose at least one day.', deps: 'time' };

/** Its values are `{ weekdays, time, action }`. */
export default function EntryForm({ defaultValues, hasMultipleDays, submitLabel, onSubmit }) {
    const form = useApiForm({ defaultValues, onSubmit });
    const { control } = form;
    const action = useController({ control, name: 'action' });
    const time = useController({ control, name: 'time' });
    const weekdays = useController({ control, name: 'weekdays', rules: WEEKDAY_RULES });
    useSheetGuard(form.formState.isDirty);

    return (
        <>
            <SegmentedControl
                label="Action"
                options={SCHEDULE_ACTION_OPTIONS}
                value={action.field.value}
                onChange={action.field.onChange}
            />
            <EntryTimeField
                value={time.field.value}
                isInvalid={time.fieldState.invalid}
                onChange={time.field.onChange}
            />
            <FieldError message={time.fieldState.error?.message} />
            <WeekdayPicker
                value={weekdays.field.value}
                isMultiple={hasMultipleDays}
                onChange={weekdays.field.onChange}
            />
            <FieldError message={weekdays.fieldState.error?.message} />
            <SubmitButton form={form} label={submitLabel} />
        </>
    );
}
