import { useState } from 'react';
import { UPDATING_MESSAGE } from '../../constants/connection';
import { useIsUpdating } from '../../hooks/useIsUpdating';
import { useNow } from '../../hooks/useNow';
import { joinParts } from '../../utils/text';
import { formatForeignTimeZone, formatTime } from '../../utils/time';
import IconButton from '../IconButton';
import StackHeader from '../StackHeader';
import SiteMenu from './SiteMenu';

export default function ControlHeader({ site }) {
    const now = useNow();
    const isUpdating = useIsUpdating(site.id);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const siteTime = joinParts(
        `Site time ${formatTime(now, site.timeZone)}`,
        formatForeignTimeZone(now, site.timeZone),
    );

    return (
        <>
            <StackHeader
                title={site.name}
                subtitle={isUpdating ? UPDATING_MESSAGE : siteTime}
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
