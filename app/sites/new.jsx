import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import NotPermittedScreen from '../../components/NotPermittedScreen';
import Screen from '../../components/Screen';
import SiteForm from '../../components/Sites/SiteForm';
import StackHeader from '../../components/StackHeader';
import { selectUser } from '../../store/session/slice';
import { useCreateSiteMutation } from '../../store/sites/endpoints';

export default function AddSiteScreen() {
    const user = useSelector(selectUser);
    const [createSite] = useCreateSiteMutation();
    if (!user?.canCreateSites) return <NotPermittedScreen title="Add site" />;

    async function handleSubmit(values) {
        await createSite(values).unwrap();
        router.dismissTo('/');
    }

    return (
        <Screen header={<StackHeader title="Add site" />}>
            <SiteForm onSubmit={handleSubmit} />
        </Screen>
    );
}
