import { useApiAction } from '../../hooks/useApiAction';
import { useUpdateSiteMutation } from '../../store/sites/endpoints';
import { formatRearmDelay } from '../../utils/problems';
import OptionSheet from '../OptionSheet';

const OPTIONS = [null, 15, 30, 60, 120, 240].map((value) => ({
    value,
    label: formatRearmDelay(value),
    description: value === null ? 'Members are alerted after an hour instead' : undefined,
}));

export default function RearmSheet({ visible, site, onClose }) {
    const runAction = useApiAction();
    const [updateSite] = useUpdateSiteMutation();

    function handleChange(rearmDelayMinutes) {
        runAction(
            updateSite({ siteId: site.id, rearmDelayMinutes }),
            `Automatic re-arm: ${formatRearmDelay(rearmDelayMinutes).toLowerCase()}`,
        );
    }

    return (
        <OptionSheet
            visible={visible}
            title="Automatic re-arm"
            subtitle="For visits during armed hours"
            options={OPTIONS}
            value={site.rearmDelayMinutes}
            onChange={handleChange}
            onClose={onClose}
        />
    );
}
