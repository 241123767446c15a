import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useSiteDevices } from '../../hooks/useSiteDevices';
import { selectAreDevicesLoaded } from '../../store/devices/slice';
import { isLock } from '../../utils/devices';
import DevicePlaceholder from '../Devices/DevicePlaceholder';
import Sheet from '../Sheet';
import EmptyLocks from './EmptyLocks';
import GenerateCodeForm from './GenerateCodeForm';
import GeneratedCodeSheet from './GeneratedCodeSheet';

function GeneratorContent({ site, onGenerated, onClose }) {
    const locks = useSiteDevices(site.id, isLock);
    const isLoaded = useSelector((state) => selectAreDevicesLoaded(state, site.id));

    if (locks.length > 0) {
        return <GenerateCodeForm site={site} locks={locks} onGenerated={onGenerated} />;
    }
    if (isLoaded) return <EmptyLocks site={site} onClose={onClose} />;
    return <DevicePlaceholder siteId={site.id} subject="the locks" />;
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
            <Sheet visible={visible} title="Generate code" subtitle={site.name} onClose={onClose}>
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
