import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { operator } from '@/config';
import { openLink } from '@/services/platform/links';
import { Button } from '../Button';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { Text } from '../Text';

export function LegalText({ name }: { name: 'privacy' | 'terms' }): ReactElement {
  const { t } = useTranslation('more');
  const key = t(Platform.OS === 'web' ? 'privacy.key.browser' : 'privacy.key.phone');
  const sections = t(`${name}.sections`, { returnObjects: true, key });
  const fullText = operator.links[name];
  return (
    <Screen title={t(`${name}.title`)}>
      {sections.map(({ title, body }) => (
        <Card key={title} title={title}>
          <Text>{body}</Text>
        </Card>
      ))}
      {fullText && (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('settings.fullText')}
          onPress={() => openLink(fullText)}
        />
      )}
    </Screen>
  );
}
