import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSiteDevices } from '../../hooks/useSiteDevices';
import { reconnectRequested, selectIsOffline } from '../../store/connection/slice';
import { selectAreDevicesLoaded, selectDeviceLoadStatus } from '../../store/devices/slice';
import { isLock } from '../../utils/devices';
import { joinParts } from '../../utils/text';
import { formatTimeZone } from '../../utils/time';
import ErrorState from '../ErrorState';
import Sheet from '../Sheet';
import Skeleton from '../Skeleton';
import GenerateCodeForm from './GenerateCodeForm';
import GeneratedCodeSheet from './GeneratedCodeSheet';
import NoLocksState from './NoLocksState';

function GeneratorContent({ site, onGenerated, onClose }) {
    const dispatch = useDispatch();
    const locks = useSiteDevices(site.id, isLock);
    const isLoaded = useSelector((state) => selectAreDevicesLoaded(state, site.id));
    const hasFailed = useSelector(
        (state) => selectIsOffline(state) || selectDeviceLoadStatus(state, site.id) === 'failed',
    );

    if (locks.length > 0) {
        return <GenerateCodeForm site={site} locks={locks} onGenerated={onGenerated} />;
    }
    if (isLoaded) return <NoLocksState site={site} onClose={onClose} />;
    if (hasFailed) {
        return <ErrorState subject="the locks" onRetry={() => dispatch(reconnectRequested())} />;
    }
    return <Skeleton />;
}

/** The new code gets a sheet of its own, so it appears even if this one closed during the request. */
export default function GenerateCodeSheet({ visible, site, onClose }) {
    const [accessCode, setAccessCode] = useState(null);

    function handleGenerated(generatedCode) {
        onClose();
        setAccessCode(generatedCode);
    }

    return (
        <>
            <Sheet
                visible={visible}
                title="Generate code"
                subtitle={joinParts(site.name, formatTimeZone(site.timeZone))}
                onClose={onClose}
            >
                <GeneratorContent site={site} onGenerated={handleGenerated} onClose={onClose} />
            </Sheet>
            {accessCode && (
                <GeneratedCodeSheet
                    key={accessCode.id}
                    site={site}
                    accessCode={accessCode}
                    onClose={() => setAccessCode({ ...accessCode, code: null })}
                />
            )}
        </>
    );
}
