import { useState } from 'react';
import QuickAction from '../Control/QuickAction';
import GenerateCodeSheet from './GenerateCodeSheet';

export default function GenerateCodeAction({ site }) {
    const [isGenerating, setIsGenerating] = useState(false);
    return (
        <>
            <QuickAction
                icon="dialpad"
                label="Generate code"
                onPress={() => setIsGenerating(true)}
            />
            <GenerateCodeSheet
                visible={isGenerating}
                site={site}
                onClose={() => setIsGenerating(false)}
            />
        </>
    );
}
