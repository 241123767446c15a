import EmptyState from './EmptyState';
import GoBackButton from './GoBackButton';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import StackHeader from './StackHeader';

export default function NotPermittedScreen({ title, subtitle }) {
    return (
        <Screen header={<StackHeader title={title} subtitle={subtitle} />}>
            <ScrollContent>
                <EmptyState
                    icon="account-lock-outline"
                    title="Not available at your level"
                    message="Ask an admin if you need access to this."
                >
                    <GoBackButton />
                </EmptyState>
            </ScrollContent>
        </Screen>
    );
}
