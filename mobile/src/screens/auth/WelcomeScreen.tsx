import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PublicPageLinks } from '../../components/about/PublicPageLinks';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { PlainMap } from '../../components/map/PlainMap';
import { useMapScene } from '../../hooks/useMapScene';
import { useAppSelector } from '../../hooks/useStore';
import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import type { ScreenProps } from '../routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const isSessionExpired = useAppSelector((state) => state.session.isExpired);
  const isAccountDeleted = useAppSelector((state) => state.app.isAccountDeleted);
  const scene = useMapScene({ colors: { trail: useTheme().colors.accent } });
  return (
    <Screen
      testID="welcome-screen"
      footer={
        <>
          <Button label="Sign in with e-mail" onPress={() => navigation.navigate('SignInEmail')} />
          <PublicPageLinks />
        </>
      }
    >
      {isAccountDeleted && (
        <Banner
          tone="success"
          message="Your account has been deleted. Thank you for riding with us."
        />
      )}
      {isSessionExpired && (
        <Banner
          tone="info"
          message="Please sign in again. Your rides are safe on this phone and will upload when you do."
        />
      )}
      <Column gap="sm" align="center" style={styles.introduction}>
        <Logo size={104} />
        <AppText role="heading" variant="hero">
          Goodspoke
        </AppText>
        <AppText variant="lead" color="textMuted" align="center">
          Ride the island trail. Every kilometre helps a local charity and could win you a prize.
        </AppText>
      </Column>
      <View style={styles.map}>
        <PlainMap {...scene} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.xl },
  map: { flex: 1, minHeight: 200 },
});
