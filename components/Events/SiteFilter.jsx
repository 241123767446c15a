import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSiteOptions } from '../../store/sites/selectors';
import OptionSheet from '../OptionSheet';
import EventFilterChip from './EventFilterChip';

const ALL_OPTION = { value: undefined, label: 'All sites' };

export default function SiteFilter({ filter: { siteId }, onChange }) {
    const options = useSelector(selectSiteOptions);
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <>
            <EventFilterChip
                name="Site"
                allLabel={ALL_OPTION.label}
                selectedLabel={options.find(({ value }) => value === siteId)?.label}
                onPress={() => setIsChoosing(true)}
            />
            <OptionSheet
                visible={isChoosing}
                title="Site"
                searchLabel="Search sites"
                options={[ALL_OPTION, ...options]}
                value={siteId}
                onChange={(chosenId) => onChange({ siteId: chosenId })}
                onClose={() => setIsChoosing(false)}
            />
        </>
    );
}
