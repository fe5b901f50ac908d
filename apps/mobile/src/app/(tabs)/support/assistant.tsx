import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AboveKeyboard } from '@/components/keyboard';
import { Screen } from '@/components/Screen';
import { AssistantChat } from '@/components/support/AssistantChat';
import { ResidentialOnly } from '@/components/support/ResidentialOnly';

export default function AssistantScreen(): ReactElement {
  const { t } = useTranslation('support');
  return (
    <AboveKeyboard style={StyleSheet.absoluteFill}>
      <Screen title={t('assistant.title')} scroll={false}>
        <ResidentialOnly>
          <AssistantChat />
        </ResidentialOnly>
      </Screen>
    </AboveKeyboard>
  );
}
