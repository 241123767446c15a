import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectConnectionStatus } from '../../store/connection/slice';
import { joinParts } from '../../utils/text';
import { formatForeignTimeZone, formatTime } from '../../utils/time';
import IconButton from '../IconButton';
import StackHeader from '../StackHeader';
import SiteMenu from './SiteMenu';

export default function ControlHeader({ site }) {
    const now = useNow();
    const isConnecting = useSelector(selectConnectionStatus) === 'connecting';
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const siteTime = joinParts(
        `Site time ${formatTime(now, site.timeZone)}`,
        formatForeignTimeZone(now, site.timeZone),
    );

    return (
        <>
            <StackHeader
                title={site.name}
                subtitle={isConnecting ? 'Updating…' : siteTime}
                action={
                    <IconButton
                        icon="sliders"
                        label="Site menu"
                        onPress={() => setIsMenuOpen(true)}
                    />
                }
            />
            <SiteMenu visible={isMenuOpen} site={site} onClose={() => setIsMenuOpen(false)} />
        </>
    );
}
