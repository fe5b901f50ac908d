/** Everything that can be switched on in a home, and what it means. */
export const FAULTS = {
  'phone-away': 'The phone is not on the home Wi-Fi',
  'phone-stays-behind': 'The phone does not follow a new Wi-Fi name or password',
  'stranger-modem': "Someone else's modem answers at the LAN address",
  'powered-off': 'The modem has no power',
  'never-returns': 'The modem does not come back from a restart',
  'firmware-fails': 'A firmware update fails',
  'ignores-changes': 'The modem accepts Wi-Fi changes and blocks, but applies none',
  'line-cut': 'The line is cut',
  'line-training': 'The line keeps trying to connect',
  'noisy-line': 'The line is noisy',
  'weak-line': "The line's signal is weak",
  'flapping-line': 'The line drops every few minutes',
  'no-session': 'The line is up, but the operator gives no Internet session',
  'dns-failing': 'Names cannot be resolved',
  'voice-unregistered': 'The voice service does not register',
  'wifi-off': 'Wi-Fi is switched off as a whole',
  'crowded-channel': "Neighbours crowd the modem's present channels",
  'weak-device': 'A device has a very weak signal',
  'device-offline': 'A device is switched off',
  'saturating-device': 'One device fills the line',
  'weak-backhaul': "A repeater's link to the modem is weak",
  'repeater-offline': 'A repeater is switched off',
} as const;

export type Fault = keyof typeof FAULTS;
