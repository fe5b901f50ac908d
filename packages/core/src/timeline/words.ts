// The app and the backend's PDF call an episode by the same name.
import { FINDINGS, type ChainLink, type FindingCode } from '../line';
import type { Language } from '../text';
import type { Episode } from './schemas';

type Phrase = [en: string, it: string];

/** `{}` stands for the device or the repeater. */
const TITLES: Partial<Record<FindingCode, Phrase>> = {
  'area-outage': ['Outage in your area', 'Guasto nella tua zona'],
  'area-down': [
    'Your line and others nearby went down',
    'La tua linea e altre in zona sono cadute',
  ],
  'modem-silent': ['The modem stopped answering', 'Il modem ha smesso di rispondere'],
  'no-session': ['Our network disconnected you', 'La nostra rete ti ha disconnesso'],
  'session-drops': [
    'Our network kept disconnecting you',
    'La nostra rete ti ha disconnesso più volte',
  ],
  'dns-failing': ['Websites could not be found', 'I siti non venivano trovati'],
  'link-down': ['The line went down', 'La linea è caduta'],
  'line-drops': ['The line kept dropping', 'La linea è caduta più volte'],
  'no-internet': ['The connection dropped', 'La connessione è caduta'],
  'modem-reboots': ['The modem lost power or restarted', 'Il modem si è spento o riavviato'],
  'weak-light': ['The light in the fibre was weak', 'La luce nella fibra era debole'],
  'weak-cell': ['The mobile signal was weak', 'Il segnale mobile era debole'],
  'noisy-cell': ['The mobile signal was disturbed', 'Il segnale mobile era disturbato'],
  'low-margin': ['The line was noisy', 'La linea era rumorosa'],
  'line-errors': ['The line made errors', 'La linea ha fatto errori'],
  'line-lag': [
    'The line was slow to answer, or lost data',
    'La linea rispondeva lentamente o perdeva dati',
  ],
  'phone-lag': ['Your phone’s connection lagged', 'La connessione del telefono andava a rilento'],
  'no-sim': ['The modem had no SIM card', 'Il modem era senza SIM'],
  'sim-locked': ['The SIM card was locked', 'La SIM era bloccata'],
  'data-off': ['Mobile data was off on the modem', 'I dati mobili del modem erano spenti'],
  fallback: ['The modem fell back on the mobile network', 'Il modem è passato alla rete mobile'],
  'slow-sync': ['The line was slower than your plan', 'La linea era più lenta della tua offerta'],
  'repeater-offline': ['{} was offline', '{} non era in linea'],
  'weak-backhaul': ['{} had a weak link to the modem', '{} aveva un collegamento debole al modem'],
  'wifi-off': ['The Wi-Fi was off', 'Il Wi-Fi era spento'],
  'weak-wifi': ['{} had a weak Wi-Fi signal', '{} aveva un segnale Wi-Fi debole'],
  'wifi-interference': ['The Wi-Fi channel was crowded', 'Il canale Wi-Fi era affollato'],
  'device-saturating': ['{} filled the line', '{} ha saturato la linea'],
  'line-busy': ['Your devices filled the line', 'I tuoi dispositivi hanno saturato la linea'],
  'line-full': ['The line was full', 'La linea era satura'],
};
const ANY_TITLE: Phrase = ['Something went wrong', 'Qualcosa non ha funzionato'];
const A_DEVICE: Phrase = ['A device', 'Un dispositivo'];
const A_REPEATER: Phrase = ['A repeater', 'Un ripetitore'];

const CAUSES: Record<ChainLink | 'unknown', Phrase> = {
  device: ['Cause: a device at home', 'Causa: un dispositivo di casa'],
  wifi: ['Cause: the Wi-Fi', 'Causa: il Wi-Fi'],
  repeater: ['Cause: a repeater', 'Causa: un ripetitore'],
  modem: ['Cause: the modem or its power', 'Causa: il modem o la corrente'],
  line: ['Cause: the line', 'Causa: la linea'],
  operator: ['Cause: our network', 'Causa: la nostra rete'],
  unknown: ['Cause not known', 'Causa non nota'],
};

/** With no `name`, no device or repeater is named. */
export function wordEpisode(
  { code, culprit }: Pick<Episode, 'code' | 'culprit'>,
  language: Language,
  name: string | null = null,
): { title: string; cause: string } {
  const say = ([en, it]: Phrase): string => ({ en, it })[language];
  const subject = name ?? say(FINDINGS[code].link === 'repeater' ? A_REPEATER : A_DEVICE);
  return {
    title: say(TITLES[code] ?? ANY_TITLE).replace('{}', () => subject),
    cause: say(CAUSES[culprit === 'none' ? 'unknown' : culprit]),
  };
}
