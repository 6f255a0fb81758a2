import { Image, StyleSheet } from 'react-native';
import { ActionButton, Column, Screen, Text } from '@/components/base';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import mark from '../../../generated/mark.png';
import { useConsent } from './consent';
import { ConsentCard } from './ConsentCard';
import { ProviderButtons } from './ProviderButtons';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { requireDisclaimer } = useConsent();
  const signUp = () => {
    if (requireDisclaimer()) navigation.navigate('SignUp');
  };
  return (
    <Screen>
      <Column gap="sm" style={styles.hero}>
        <Image aria-hidden source={mark} style={styles.mark} />
        <Text variant="display" level={1} centered>
          Pore Score
        </Text>
        <Text color="secondary" centered style={styles.pitch}>
          Read a skincare or makeup label and see which ingredients may clog pores.
        </Text>
      </Column>
      <ConsentCard />
      <Column gap="sm">
        <ProviderButtons requireDisclaimer={requireDisclaimer} />
        <ActionButton label="Sign up with email" onPress={signUp} />
        <ActionButton
          variant="plain"
          label="I already have an account"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xl },
  mark: { width: 96, height: 96, marginBottom: spacing.xs },
  pitch: { maxWidth: 280 },
});
