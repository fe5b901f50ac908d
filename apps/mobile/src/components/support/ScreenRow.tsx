import type { AssistantScreen } from '@modem/core';
import type { FlatNamespace, ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openInTab } from '@/utils/open-in-tab';
import type { IconName } from '../Icon';
import { Row } from '../Row';

type Namespaces = ['support', ...FlatNamespace[]];

const SCREENS = {
  '/modem': ['home', 'shell:home.title'],
  '/modem/activity': ['history', 'operations:activity.title'],
  '/modem/backups': ['backup', 'wifi:backups.title'],
  '/modem/checkup': ['health-and-safety', 'checkup:title'],
  '/modem/coverage': ['wifi-tethering', 'floor-plan:coverage.title'],
  '/modem/details': ['router', 'modem-settings:title'],
  '/modem/devices': ['devices', 'devices:title'],
  '/modem/floor-plan': ['grid-view', 'floor-plan:plan.title'],
  '/modem/guest': ['group-add', 'wifi:guest.title'],
  '/modem/line': ['lan', 'line:title'],
  '/modem/line-history': ['show-chart', 'line:history.title'],
  '/modem/line-tests': ['speed', 'line-tests:title'],
  '/modem/managed-wifi': ['auto-fix-high', 'managed-wifi:title'],
  '/modem/mobile': ['cell-tower', 'modem-settings:mobile.title'],
  '/modem/people': ['groups', 'people:title'],
  '/modem/ports': ['alt-route', 'modem-settings:ports.title'],
  '/modem/qr': ['qr-code', 'wifi:qr.title'],
  '/modem/repeaters': ['hub', 'repeaters:title'],
  '/modem/signal': ['signal-cellular-alt', 'line-tests:kind.signal'],
  '/modem/timeline': ['history', 'timeline:title'],
  '/modem/usb': ['usb', 'usb:title'],
  '/modem/voice': ['call', 'voice:title'],
  '/modem/wifi': ['wifi', 'wifi:title'],
  '/more/alerts': ['notifications', 'timeline:alerts.title'],
  '/more/guides': ['menu-book', 'more:guides.title'],
  '/more/password': ['lock', 'shell:password.title'],
  '/more/privacy': ['privacy-tip', 'more:privacy.title'],
  '/more/scan': ['qr-code-scanner', 'more:scan.title'],
  '/more/services': ['apps', 'more:services.title'],
  '/more/settings': ['settings', 'more:settings.title'],
  '/more/shops': ['storefront', 'more:shops.title'],
  '/more/terms': ['description', 'more:terms.title'],
  '/support/diagnose': ['troubleshoot', 'support:diagnose.title'],
  '/support/new-report': ['edit-note', 'support:report.title'],
  '/support/outages': ['cloud-off', 'support:outages.title'],
  '/support/reports': ['assignment', 'support:reports.title'],
  '/support/tv': ['tv', 'support:tv.title'],
} as const satisfies Record<AssistantScreen, readonly [IconName, title: ParseKeys<Namespaces>]>;

/** A way to any of the app's screens, under that screen's own title. */
export function ScreenRow({ screen }: { screen: AssistantScreen }): ReactElement {
  const { t } = useTranslation<Namespaces>(['support']);
  const [icon, title] = SCREENS[screen];
  return (
    <Row
      icon={icon}
      title={t(title)}
      subtitle={t(`screens.${screen}`)}
      onPress={() => openInTab(screen)}
    />
  );
}
