import { createContext, useContext, useEffect } from 'react';

export const UnsavedChangesContext = createContext(null);

/** Makes the enclosing sheet ask before the user closes it, while `hasUnsavedChanges`. */
export function useSheetGuard(hasUnsavedChanges) {
    const setHasUnsavedChanges = useContext(UnsavedChangesContext);

    useEffect(() => {
        setHasUnsavedChanges(hasUnsavedChanges);
        return () => setHasUnsavedChanges(false);
    }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
