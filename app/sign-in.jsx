import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import BrandMark from '../components/BrandMark';
import Button from '../components/Button';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import StyledText from '../components/StyledText';
import { COLORS } from '../constants/colors';
import { RADII } from '../constants/layout';
import { selectIsSigningIn, selectSignInError, signInRequested } from '../store/session/slice';

export default function SignInScreen() {
    const dispatch = useDispatch();
    const isSigningIn = useSelector(selectIsSigningIn);
    const errorMessage = useSelector(selectSignInError);

    return (
        <Screen>
            <ScrollContent gap={16}>
                <View style={styles.introduction}>
                    <BrandMark size={96} borderRadius={RADII.sheet} />
                    <StyledText role="heading" variant="display" style={styles.name}>
                        Palisade
                    </StyledText>
                    <StyledText variant="lead" color={COLORS.secondaryText}>
                        Arm cameras, open gates and see who is on site, from anywhere.
                    </StyledText>
                </View>
                {errorMessage && (
                    <Notice
                        icon="alert-circle"
                        color={COLORS.error}
                        title="You are not signed in"
                        message={errorMessage}
                    />
                )}
                <Button
                    label={errorMessage ? 'Try again' : 'Sign in'}
                    isLoading={isSigningIn}
                    onPress={() => dispatch(signInRequested())}
                />
                <StyledText variant="small" color={COLORS.secondaryText} isCentered>
                    Use the work account your invitation was&nbsp;sent&nbsp;to.
                </StyledText>
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    introduction: { flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
    name: { marginTop: 22, marginBottom: 6 },
});
