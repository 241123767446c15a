import { useState } from 'react';
import { UnsavedChangesContext } from '../hooks/useSheetGuard';
import DiscardDialog from './DiscardDialog';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet. Its `children` mount when it opens, so form state belongs in a child component.
 * With `hasOwnList` it has its full height and does not scroll.
 */
export default function Sheet({ visible, onClose, hasOwnList = false, ...panelProps }) {
    const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);

    function handleCloseRequest() {
        if (hasUnsavedChanges) setIsConfirming(true);
        else onClose();
    }

    function handleDiscard() {
        setIsConfirming(false);
        onClose();
    }

    const renderPanel = (progress) => (
        <UnsavedChangesContext value={setHasUnsavedChanges}>
            <SheetPanel
                progress={progress}
                hasOwnList={hasOwnList}
                onClose={handleCloseRequest}
                {...panelProps}
            />
        </UnsavedChangesContext>
    );

    return (
        <>
            <Overlay visible={visible} onClose={handleCloseRequest} renderContent={renderPanel} />
            <DiscardDialog
                visible={isConfirming}
                onConfirm={handleDiscard}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
