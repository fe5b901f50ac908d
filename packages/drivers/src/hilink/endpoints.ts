import { MINUTE } from '@modem/core';

/** The endpoints that are read, each with the elements of which a true reply has at least one. */
export const ENDPOINTS = {
  'cradle/status-info': ['connectstatus'],
  'device/antenna_set_type': ['antennasettype'],
  'device/antenna_settings': ['antenna_type'],
  'device/antenna_type': ['antenna1type', 'antennatype'],
  'device/basic_information': ['devicename', 'productfamily'],
  'device/information': ['DeviceName', 'SoftwareVersion'],
  'device/signal': ['rsrp', 'nrrsrp', 'rssi'],
  'dhcp/settings': ['DhcpIPAddress'],
  'dhcp/static-addr-info': ['Hosts'],
  'dialup/mobile-dataswitch': ['dataswitch'],
  'global/module-switch': [],
  'lan/HostInfo': ['Hosts'],
  'monitoring/status': ['ConnectionStatus'],
  'monitoring/traffic-statistics': ['CurrentDownload', 'TotalDownload', 'CurrentDownloadRate'],
  'net/net-mode': ['NetworkMode'],
  'net/net-mode-list': ['AccessList', 'LTEBandList'],
  'online-update/status': ['CurrentComponentStatus'],
  'online-update/url-list': ['ComponentList'],
  'pin/status': ['SimState'],
  'security/bridgemode': ['bridgemode'],
  'security/virtual-servers': ['Servers'],
  'usbprinter/printerlist': [],
  'usbstorage/fsstatus': [],
  'voice/sipaccount': [],
  'voice/sipserver': [],
  'webserver/publickey': ['encpubkeyn'],
  'wlan/basic-settings': ['WifiSsid'],
  'wlan/host-list': ['Hosts'],
  'wlan/multi-basic-settings': ['Ssids'],
  'wlan/multi-macfilter-settings': ['Ssids'],
  'wlan/multi-macfilter-settings-ex': ['Ssids'],
  'wlan/multi-security-settings-ex': ['ssids'],
  'wlan/security-settings': ['WifiAuthmode'],
  'wlan/status-switch-settings': ['radios'],
  'wlan/wifi-feature-switch': [],
} as const satisfies Record<string, readonly string[]>;

export type Endpoint = keyof typeof ENDPOINTS;

/** How old a reply may be when it only adds a detail to a part. */
export const MAX_AGE_MS = {
  /** What the owner may change on the modem's own page while we watch. */
  setting: MINUTE,
  /** What seldom changes. */
  rare: 10 * MINUTE,
} as const;
