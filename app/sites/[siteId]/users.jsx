import { useState } from 'react';
import IconButton from '../../../components/IconButton';
import NotPermittedScreen from '../../../components/NotPermittedScreen';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import InviteSheet from '../../../components/Users/InviteSheet';
import SiteUsers from '../../../components/Users/SiteUsers';
import { useSite } from '../../../hooks/useSite';

export default function UsersScreen() {
    const site = useSite();
    const [isInviting, setIsInviting] = useState(false);
    if (!site.permissions.canManageMembers) {
        return <NotPermittedScreen title="Users" subtitle={site.name} />;
    }

    const handleInvite = () => setIsInviting(true);
    const inviteButton = (
        <IconButton icon="user-plus" label="Invite someone" onPress={handleInvite} />
    );

    return (
        <Screen header={<StackHeader title="Users" subtitle={site.name} action={inviteButton} />}>
            <SiteUsers site={site} onInvite={handleInvite} />
            <InviteSheet visible={isInviting} site={site} onClose={() => setIsInviting(false)} />
        </Screen>
    );
}
