import { router } from 'expo-router';
import { useState } from 'react';
import { formatRearmDelay } from '../../utils/problems';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import RearmSheet from './RearmSheet';

const MENU_ITEMS = [
    { route: 'schedule', title: 'Schedule', icon: 'calendar-clock-outline' },
    {
        route: 'access-codes',
        title: 'Access codes',
        icon: 'dialpad',
        permission: 'canManageAccessCodes',
    },
    {
        route: 'rules',
        title: 'Rules',
        icon: 'lightning-bolt-outline',
        permission: 'canManageRules',
    },
    {
        route: 'users',
        title: 'Users',
        icon: 'account-multiple-outline',
        permission: 'canManageMembers',
    },
    {
        route: 'pair-device',
        title: 'Pair device',
        icon: 'link-variant',
        permission: 'canManageDevices',
    },
    { route: 'edit', title: 'Edit site', icon: 'pencil-outline', permission: 'canEditSite' },
];

export default function SiteMenu({ visible, site, onClose }) {
    const [isRearmSheetOpen, setIsRearmSheetOpen] = useState(false);
    const items = MENU_ITEMS.filter(
        ({ permission }) => !permission || site.permissions[permission],
    );

    function handleSelect(route) {
        onClose();
        router.push(`/sites/${site.id}/${route}`);
    }

    function handleRearmPress() {
        onClose();
        setIsRearmSheetOpen(true);
    }

    return (
        <>
            <Sheet visible={visible} title={site.name} onClose={onClose}>
                <RowGroup>
                    {items.map(({ route, title, icon }) => (
                        <Row
                            key={route}
                            icon={icon}
                            title={title}
                            onPress={() => handleSelect(route)}
                        />
                    ))}
                    {site.permissions.canEditSite && (
                        <Row
                            icon="timer-outline"
                            title="Automatic re-arm"
                            subtitle={formatRearmDelay(site.rearmDelayMinutes)}
                            onPress={handleRearmPress}
                        />
                    )}
                </RowGroup>
            </Sheet>
            <RearmSheet
                visible={isRearmSheetOpen}
                site={site}
                onClose={() => setIsRearmSheetOpen(false)}
            />
        </>
    );
}
