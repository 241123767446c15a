import { router } from 'expo-router';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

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
    const items = MENU_ITEMS.filter(
        ({ permission }) => !permission || site.permissions[permission],
    );

    function handleSelect(route) {
        onClose();
        router.push(`/sites/${site.id}/${route}`);
    }

    return (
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
            </RowGroup>
        </Sheet>
    );
}
