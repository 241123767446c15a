import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useLoadDevices } from '../../hooks/useLoadDevices';
import { useSiteDevices } from '../../hooks/useSiteDevices';
import { selectSiteOptions } from '../../store/sites/selectors';
import { createDeviceOption } from '../../utils/deviceOptions';
import OptionSheet from '../OptionSheet';
import EventFilterChip from './EventFilterChip';

const ALL_OPTION = { value: undefined, label: 'All devices', icon: 'view-grid-outline' };

/** Devices are listed by site, so it first asks for one if `filter` has none. */
export default function DeviceFilter({ filter: { siteId, deviceId }, onChange }) {
    const siteOptions = useSelector(selectSiteOptions);
    const devices = useSiteDevices(siteId);
    const [isChoosingSite, setIsChoosingSite] = useState(false);
    const [isChoosingDevice, setIsChoosingDevice] = useState(false);
    useLoadDevices(siteId);

    function handleSiteChange(chosenId) {
        onChange({ siteId: chosenId });
        setIsChoosingDevice(true);
    }

    function handlePress() {
        if (siteId) setIsChoosingDevice(true);
        else if (siteOptions.length === 1) handleSiteChange(siteOptions[0].value);
        else setIsChoosingSite(true);
    }

    return (
        <>
            <EventFilterChip
                name="Device"
                allLabel={ALL_OPTION.label}
                selectedLabel={
                    deviceId &&
                    (devices.find(({ id }) => id === deviceId)?.name ?? 'Deleted device')
                }
                onPress={handlePress}
            />
            <OptionSheet
                visible={isChoosingSite}
                title="Device"
                subtitle="Which site is it on?"
                searchLabel="Search sites"
                options={siteOptions}
                onChange={handleSiteChange}
                onClose={() => setIsChoosingSite(false)}
            />
            <OptionSheet
                visible={isChoosingDevice}
                title="Device"
                subtitle={siteOptions.find(({ value }) => value === siteId)?.label}
                searchLabel="Search devices"
                options={[ALL_OPTION, ...devices.map(createDeviceOption)]}
                value={deviceId}
                onChange={(chosenId) => onChange({ siteId, deviceId: chosenId })}
                onClose={() => setIsChoosingDevice(false)}
            />
        </>
    );
}
