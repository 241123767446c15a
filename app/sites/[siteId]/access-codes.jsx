import { useState } from 'react';
import { useSelector } from 'react-redux';
import AccessCodeList from '../../../components/AccessCodes/AccessCodeList';
import GenerateCodeSheet from '../../../components/AccessCodes/GenerateCodeSheet';
import IconButton from '../../../components/IconButton';
import NotPermittedScreen from '../../../components/NotPermittedScreen';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useSite } from '../../../hooks/useSite';
import { useZoneSubtitle } from '../../../hooks/useZoneSubtitle';
import { selectIsOnline } from '../../../store/connection/slice';

export default function AccessCodesScreen() {
    const site = useSite();
    const subtitle = useZoneSubtitle(site);
    const isOnline = useSelector(selectIsOnline);
    const [isGenerating, setIsGenerating] = useState(false);
    if (!site.permissions.canManageAccessCodes) {
        return <NotPermittedScreen title="Access codes" subtitle={site.name} />;
    }

    const handleGenerate = () => setIsGenerating(true);
    const header = (
        <StackHeader
            title="Access codes"
            subtitle={subtitle}
            action={
                <IconButton
                    icon="plus"
                    label="New code"
                    disabled={!isOnline}
                    onPress={handleGenerate}
                />
            }
        />
    );

    return (
        <Screen header={header}>
            <AccessCodeList site={site} onGenerate={handleGenerate} />
            <GenerateCodeSheet
                visible={isGenerating}
                site={site}
                onClose={() => setIsGenerating(false)}
            />
        </Screen>
    );
}
