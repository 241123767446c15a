import { useState } from 'react';
import { joinParts } from '../../utils/text';
import ConfirmDialog from '../ConfirmDialog';
import Sheet from '../Sheet';
import GeneratedCode from './GeneratedCode';

/** Open while `accessCode` has its `code`. It asks before losing one that was not passed on. */
export default function GeneratedCodeSheet({ site, accessCode, onClose }) {
    const [isExported, setIsExported] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);

    function handleConfirm() {
        setIsConfirming(false);
        onClose();
    }

    return (
        <>
            <Sheet
                visible={accessCode.code !== null}
                title="Your code is ready"
                subtitle={joinParts(accessCode.lockName, accessCode.label)}
                onClose={isExported ? onClose : () => setIsConfirming(true)}
            >
                <GeneratedCode
                    site={site}
                    accessCode={accessCode}
                    onExport={() => setIsExported(true)}
                />
            </Sheet>
            <ConfirmDialog
                visible={isConfirming}
                title="Close without copying?"
                message="The code still works, but nobody can look it up again."
                confirmLabel="Close"
                cancelLabel="Back to the code"
                isDestructive
                onConfirm={handleConfirm}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
