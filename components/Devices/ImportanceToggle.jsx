import { useController } from 'react-hook-form';
import RowGroup from '../RowGroup';
import ToggleRow from '../ToggleRow';

const ALERT_DESCRIPTION_BY_TYPE = {
    padlock: 'Alert members when it opens',
    keybox: 'Alert members when it opens',
    contactSensor: 'Alert members when it opens',
    floodSensor: 'Alert members when it is wet',
};

/** Renders nothing for a `type` that cannot read open or wet. */
export default function ImportanceToggle({ control, type }) {
    const {
        field: { value, onChange },
    } = useController({ control, name: 'isImportant' });
    const description = ALERT_DESCRIPTION_BY_TYPE[type];
    if (!description) return null;

    return (
        <RowGroup>
            <ToggleRow
                icon="bell-ring-outline"
                title="Important"
                subtitle={description}
                value={value}
                onChange={onChange}
            />
        </RowGroup>
    );
}
