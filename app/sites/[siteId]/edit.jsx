import { router } from 'expo-router';
import DeleteButton from '../../../components/DeleteButton';
import NotPermittedScreen from '../../../components/NotPermittedScreen';
import Screen from '../../../components/Screen';
import SiteForm from '../../../components/Sites/SiteForm';
import StackHeader from '../../../components/StackHeader';
import { useApiAction } from '../../../hooks/useApiAction';
import { useSite } from '../../../hooks/useSite';
import { useDeleteSiteMutation, useUpdateSiteMutation } from '../../../store/sites/endpoints';

export default function EditSiteScreen() {
    const site = useSite();
    const runAction = useApiAction();
    const [updateSite] = useUpdateSiteMutation();
    const [deleteSite] = useDeleteSiteMutation();
    if (!site.permissions.canEditSite) {
        return <NotPermittedScreen title="Edit site" subtitle={site.name} />;
    }

    async function handleSubmit(values) {
        await updateSite({ siteId: site.id, ...values }).unwrap();
        router.dismissTo(`/sites/${site.id}`);
    }

    return (
        <Screen header={<StackHeader title="Edit site" subtitle={site.name} />}>
            <SiteForm site={site} onSubmit={handleSubmit}>
                {site.permissions.canDeleteSite && (
                    <DeleteButton
                        label="Delete site"
                        title={`Delete ${site.name}?`}
                        message="Its devices, schedule, rules, codes and history are deleted for everyone. This cannot be undone."
                        onConfirm={() =>
                            runAction(deleteSite({ siteId: site.id }), `${site.name} deleted`)
                        }
                    />
                )}
            </SiteForm>
        </Screen>
    );
}
