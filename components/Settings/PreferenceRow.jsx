import { useSelector } from 'react-redux';
import { ALERT_TYPES } from '../../constants/alerts';
import { useApiAction } from '../../hooks/useApiAction';
import { useUpdatePreferencesMutation } from '../../store/alerts/endpoints';
import { selectIsOnline } from '../../store/connection/slice';
import ToggleRow from '../ToggleRow';

const PREFERENCES = {
    ...ALERT_TYPES,
    emailCopies: {
        label: 'E-mail copies',
        description: 'Of the alerts that are on',
        icon: 'email-outline',
    },
};

export default function PreferenceRow({ name, preferences }) {
    const isOnline = useSelector(selectIsOnline);
    const runAction = useApiAction();
    const [updatePreferences] = useUpdatePreferencesMutation();
    const { label, description, icon } = PREFERENCES[name];

    return (
        <ToggleRow
            icon={icon}
            title={label}
            subtitle={description}
            value={preferences[name]}
            disabled={!isOnline}
            onChange={(isOn) => runAction(updatePreferences({ [name]: isOn }))}
        />
    );
}
