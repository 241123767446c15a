import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { errorToastShown } from '../store/toast/slice';

/**
 * A react-hook-form whose `submit` calls `onSubmit(values)`. A server error that names one of the
 * form's fields shows inline, and any other as a toast.
 */
export function useApiForm({ onSubmit, ...formOptions }) {
    const dispatch = useDispatch();
    const form = useForm(formOptions);

    async function handleValidSubmit(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            if (error.field in values) form.setError(error.field, { message: error.message });
            else dispatch(errorToastShown(error));
        }
    }

    return { ...form, submit: () => form.handleSubmit(handleValidSubmit)() };
}
