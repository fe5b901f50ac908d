import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DemoHint } from '@/components/demo/Demo';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { SignInForm } from '@/components/session/SignInForm';
import { Text } from '@/components/Text';
import { operator } from '@/config';
import { space } from '@/theme';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation('shell');
  return (
    <Screen tabBar={false}>
      <View style={styles.page}>
        <View style={styles.welcome}>
          <IconTile icon="router" size={72} />
          <Text variant="title" role="heading" aria-level={1} center>
            {operator.name}
          </Text>
          <Text muted center>
            {t('signIn.tagline')}
          </Text>
        </View>
        <SignInForm />
        <DemoHint />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingTop: space.lg },
  welcome: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
});
