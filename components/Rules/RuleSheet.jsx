import { useApiAction } from '../../hooks/useApiAction';
import {
    useAddRuleMutation,
    useDeleteRuleMutation,
    useUpdateRuleMutation,
} from '../../store/rules/endpoints';
import { describeTrigger } from '../../utils/rules';
import DeleteButton from '../DeleteButton';
import Sheet from '../Sheet';
import RuleForm from './RuleForm';

/** Edits `rule`, which has its `triggerDevice` and `targetDevice`, or adds one if it is null. */
export default function RuleSheet({ visible, site, rule, devices, onClose }) {
    const runAction = useApiAction();
    const [addRule] = useAddRuleMutation();
    const [updateRule] = useUpdateRuleMutation();
    const [deleteRule] = useDeleteRuleMutation();
    const siteId = site.id;

    async function handleSubmit(values) {
        const request = rule
            ? updateRule({ siteId, ruleId: rule.id, ...values })
            : addRule({ siteId, ...values });
        await request.unwrap();
        onClose();
    }

    async function handleDelete() {
        if (await runAction(deleteRule({ siteId, ruleId: rule.id }), 'Rule deleted')) onClose();
    }

    return (
        <Sheet
            visible={visible}
            title={rule ? 'Edit rule' : 'New rule'}
            subtitle={site.name}
            onClose={onClose}
        >
            <RuleForm key={rule?.id} rule={rule} devices={devices} onSubmit={handleSubmit} />
            {rule && (
                <DeleteButton
                    label="Delete rule"
                    title="Delete this rule?"
                    message={`${describeTrigger(rule.triggerDevice.name, rule.triggerEvent)}, it will no longer affect ${rule.targetDevice.name}.`}
                    onConfirm={handleDelete}
                />
            )}
        </Sheet>
    );
}
