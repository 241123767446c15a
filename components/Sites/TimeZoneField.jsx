import moment from 'moment-timezone';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { getPhoneTimeZone, getTimeZoneCity } from '../../utils/time';
import FieldError from '../FieldError';
import OptionSheet from '../OptionSheet';
import PickerField from '../PickerField';

function createOption(timeZone) {
    const region = timeZone.split('/')[0];
    const offset = moment.tz(timeZone).format('[UTC]Z');
    return {
        value: timeZone,
        label: getTimeZoneCity(timeZone),
        description: `${region} · ${offset}`,
    };
}

/** Lists the chosen zone and the phone's first. Zones of countries leave out the obsolete aliases. */
function createOptions(chosenTimeZone) {
    const countryZones = moment.tz
        .countries()
        .flatMap((country) => moment.tz.zonesForCountry(country));
    const timeZones = new Set([chosenTimeZone, getPhoneTimeZone(), ...countryZones.sort(), 'UTC']);
    return [...timeZones].map(createOption);
}

export default function TimeZoneField({ control }) {
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'timeZone' });
    const [isChoosing, setIsChoosing] = useState(false);
    const [initialValue, setInitialValue] = useState(null);
    // Built on first use, because it unpacks the data of about 400 zones.
    const options = useMemo(
        () => (initialValue ? createOptions(initialValue) : []),
        [initialValue],
    );
    const { label, description } = createOption(value);

    function handleOpen() {
        setInitialValue(value);
        setIsChoosing(true);
    }

    return (
        <>
            <PickerField
                label="Time zone"
                valueText={`${label} (${description})`}
                icon="chevron-down"
                isInvalid={Boolean(error)}
                onPress={handleOpen}
            />
            <FieldError message={error?.message} />
            <OptionSheet
                visible={isChoosing}
                title="Time zone"
                subtitle="The schedule and codes follow this clock."
                searchLabel="Search for a city"
                options={options}
                value={value}
                onChange={onChange}
                onClose={() => setIsChoosing(false)}
            />
        </>
    );
}
