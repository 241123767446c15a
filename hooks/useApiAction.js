import { useDispatch } from 'react-redux';
import { errorToastShown, toastShown } from '../store/toast/slice';

/** Returns `runAction(mutationResult, successTitle?)`, which toasts and resolves to `isSuccessful`. */
export function useApiAction() {
    const dispatch = useDispatch();

    return async function runAction(mutationResult, successTitle) {
        const { error } = await mutationResult;
        if (error) dispatch(errorToastShown(error));
        else if (successTitle) dispatch(toastShown({ tone: 'success', title: successTitle }));
        return !error;
    };
}
