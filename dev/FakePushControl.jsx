import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Sheet from '../components/Sheet';
import TextButton from '../components/TextButton';
import ToggleRow from '../components/ToggleRow';
import { useServices } from '../hooks/useServices';
import { selectIsPermissionDenied } from '../store/alerts/slice';
import { reconnectRequested } from '../store/connection/slice';
import { selectSite, selectSiteIds } from '../store/sites/slice';

const ALERT_ROWS = [
    { kind: 'flood', title: 'Send a flood alert', icon: 'water-alert-outline' },
    { kind: 'contact', title: 'Send a contact alert', icon: 'gate-open' },
];

/** Operates `dev/fakePush.js` from the foot of Settings. */
export default function FakePushControl() {
    const dispatch = useDispatch();
    const { pushGateway } = useServices();
    const site = useSelector((state) => selectSite(state, selectSiteIds(state)[0]));
    const isPermissionDenied = useSelector(selectIsPermissionDenied);
    const [isOpen, setIsOpen] = useState(false);

    function handleEmit(kind) {
        setIsOpen(false);
        pushGateway.emitAlert(kind, site);
    }

    function handlePermissionChange(isGranted) {
        pushGateway.setPermissionGranted(isGranted);
        dispatch(reconnectRequested());
    }

    return (
        <>
            <TextButton label="Test alerts" onPress={() => setIsOpen(true)} />
            <Sheet
                visible={isOpen}
                title="Test alerts"
                subtitle="Development only. The server is not involved."
                onClose={() => setIsOpen(false)}
            >
                <RowGroup>
                    {site &&
                        ALERT_ROWS.map(({ kind, ...rowProps }) => (
                            <Row
                                key={kind}
                                subtitle={site.name}
                                onPress={() => handleEmit(kind)}
                                {...rowProps}
                            />
                        ))}
                    <ToggleRow
                        icon="bell-outline"
                        title="Permission granted"
                        value={!isPermissionDenied}
                        onChange={handlePermissionChange}
                    />
                </RowGroup>
            </Sheet>
        </>
    );
}
