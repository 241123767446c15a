import { useFormState } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connection/slice';
import Button from './Button';

/** Submits a form of `useApiForm`. Nothing is queued, so it is disabled without a connection. */
export default function SubmitButton({ form, disabled = false, ...buttonProps }) {
    const isOnline = useSelector(selectIsOnline);
    const { isSubmitting } = useFormState({ control: form.control });
    return (
        <Button
            isLoading={isSubmitting}
            disabled={disabled || !isOnline}
            onPress={form.submit}
            {...buttonProps}
        />
    );
}
