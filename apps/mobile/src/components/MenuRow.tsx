import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from './Icon';
import { Row } from './Row';

interface MenuRowProps {
  /** A tab and one of its screens, which also names the row's words. */
  screen:
    | `support:${'diagnose' | 'tv' | 'assistant' | 'reports' | 'outages'}`
    | `more:${'guides' | 'scan' | 'services' | 'shops' | 'settings'}`;
  icon: IconName;
  /** Why it cannot be opened. */
  barred?: string;
}

export function MenuRow({ screen, icon, barred }: MenuRowProps): ReactElement {
  const { t } = useTranslation(['support', 'more']);
  return (
    <Row
      icon={icon}
      title={t(`${screen}.title`)}
      subtitle={barred ?? t(`${screen}.about`)}
      href={`/${screen.replace(':', '/')}`}
      disabled={barred !== undefined}
    />
  );
}
