import { useSelector } from 'react-redux';
import { useApiAction } from '../../hooks/useApiAction';
import { selectIsOnline } from '../../store/connection/slice';
import { useUpdateSiteMutation } from '../../store/sites/endpoints';
import { selectSite } from '../../store/sites/slice';
import ToggleRow from '../ToggleRow';

export default function InvertColoursRow({ siteId, siteName }) {
    const isOnline = useSelector(selectIsOnline);
    const savedValue = useSelector((state) => selectSite(state, siteId)?.invertColours);
    const runAction = useApiAction();
    const [updateSite, { isLoading, originalArgs }] = useUpdateSiteMutation();
    const isInverted = isLoading ? originalArgs.invertColours : savedValue;

    return (
        <ToggleRow
            title={siteName}
            label={`Invert colours for ${siteName}`}
            subtitle={isInverted ? 'Red is secure, green is open' : 'Green is secure, red is open'}
            value={isInverted}
            disabled={!isOnline}
            onChange={(invertColours) => runAction(updateSite({ siteId, invertColours }))}
        />
    );
}
