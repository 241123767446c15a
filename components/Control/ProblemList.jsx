import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';
import CollapsedProblem from './CollapsedProblem';
import ExpandedProblem from './ExpandedProblem';

/** Expands one problem at a time, at first the most urgent, so that the locks stay in view. */
export default function ProblemList({ site }) {
    const { problems } = site;
    const [chosenKind, setChosenKind] = useState(null);
    if (problems.length === 0) return null;
    const expandedProblem = problems.find(({ kind }) => kind === chosenKind) ?? problems[0];

    return (
        <View style={styles.list}>
            {problems.map((problem) =>
                problem === expandedProblem ? (
                    <ExpandedProblem key={problem.kind} site={site} problem={problem} />
                ) : (
                    <CollapsedProblem
                        key={problem.kind}
                        problem={problem}
                        onExpand={() => setChosenKind(problem.kind)}
                    />
                ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: 6, marginTop: GAP },
});
