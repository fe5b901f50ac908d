import type { AssistantAnswer, LineService, SelfFix } from '@modem/core';

/** What a question asks for: an answer, or one that has yet to be looked up for the line. */
export type Meaning =
  | Exclude<AssistantAnswer, { kind: 'diagnosis' | 'outage' | 'reports' }>
  | { kind: 'diagnosis'; service: LineService }
  | { kind: 'outage' }
  | { kind: 'reports' };

export interface Topic {
  meaning: Meaning;
  /** Words that name the subject. A question must have one. */
  subject: string;
  /** Words that only add weight, since they are said of many things. */
  context: string;
}

const TROUBLE =
  'not no cannot cant dont doesnt wont isnt nothing work working broken dead down stopped ' +
  'problem trouble issue fault error keeps check fix ' +
  'non senza niente nessun funziona funzionano va rotto morto problema errore guasto continua';

const diagnosis = (service: LineService, subject: string, context: string): Topic => ({
  meaning: { kind: 'diagnosis', service },
  subject,
  context: `${context} ${TROUBLE}`,
});

const selfFix = (fix: SelfFix, subject: string, context = ''): Topic => ({
  meaning: { kind: 'fix', fix, service: 'internet' },
  subject,
  context,
});

/** How customers put things, in English and then Italian. The first listed wins a tie. */
export const TOPICS: Topic[] = [
  diagnosis(
    'tv',
    'tv television telly decoder channels picture pixelated ' +
      'televisione televisore canali immagine squadretta',
    'box screen black freezes freezing buffering signal watch remote ' +
      'schermo nero vede vedo blocca scatti segnale telecomando',
  ),
  diagnosis(
    'mail',
    'mail email inbox outlook webmail imap smtp posta casella',
    'send receive arrive messages password sync full inviare ricevere ricevo arrivano messaggi piena',
  ),
  diagnosis(
    'phone',
    'landline telephone calls dial voip fisso chiamate telefonate chiamare telefonare cornetta',
    'phone call tone ring hear crackling noise make receive line ' +
      'telefono muto squilla sento fruscio ricevo segnale libero linea',
  ),
  diagnosis(
    'internet',
    'internet connection broadband line wifi online offline slow lag buffering disconnects ' +
      'dropping drops websites browse diagnose fibre fiber adsl modem router network zoom ' +
      'connessione linea rete lento lenta lentissimo cade disconnette scollega navigare navigo ' +
      'siti diagnosi fibra',
    'load pages speed bad connect calls itself carica pagine velocita aprono connette solo',
  ),
  diagnosis('phone', 'phone telefono', ''),
  selfFix('restart', 'restart reboot reset riavviare riavvio resettare', 'modem router how come'),
  selfFix(
    'repeater',
    'repeater extender mesh booster ripetitore',
    `wifi offline slow lento ${TROUBLE}`,
  ),
  selfFix(
    'wifi-signal',
    'weak bedroom upstairs garden reach range put debole prende camera stanza giardino mettere',
    'wifi modem router signal room slow bad not doesnt no segnale lento non arriva poco',
  ),
  selfFix(
    'wifi-channel',
    'interference neighbours neighbors crowded optimise optimize interferenze vicini ottimizzare',
    'wifi channel change canale cambiare',
  ),
  selfFix(
    'wifi-on',
    'disappeared vanished sparito sparita scomparso scomparsa',
    'wifi network name rete nome',
  ),
  selfFix(
    'one-device',
    'laptop computer pc tablet iphone ipad smartphone printer portatile cellulare stampante',
    `phone connect join wifi internet only telefono collega connette solo ${TROUBLE}`,
  ),
  selfFix(
    'heavy-use',
    'hogging bandwidth stealing intruder using banda consuma ruba intruso usando',
    'who someone wifi internet network data device chi qualcuno rete dati dispositivo',
  ),
  selfFix('unblock', 'unblock blocked sbloccare sblocco bloccato', 'device dispositivo'),
  selfFix(
    'power',
    'power adapter accende alimentatore corrente',
    'modem router turn wont no off non spento',
  ),
  selfFix('cables', 'cable unplugged cavo cavi staccato', 'modem check loose controllare'),
  selfFix('filters', 'filter splitter microfilter filtro filtri', 'adsl dsl line linea'),
  selfFix('antenna', 'antenna aerial 4g lte fwa', '5g signal aim point segnale orientare puntare'),
  {
    meaning: { kind: 'outage' },
    subject: 'outage area neighbourhood maintenance zona disservizio quartiere manutenzione',
    context: 'internet down fault problem everyone works guasto guasti problemi lavori tutti',
  },
  {
    meaning: { kind: 'technician' },
    subject:
      'technician engineer human person agent operator report tecnico operatore persona segnalare',
    context: 'talk speak send need want open new fault parlare mandate serve voglio aprire guasto',
  },
  {
    meaning: { kind: 'reports' },
    subject:
      'ticket report repair appointment coming segnalazione pratica riparazione appuntamento',
    context:
      'status news update progress when technician engineer ' +
      'stato punto novita quando arriva viene tecnico',
  },
  {
    meaning: { kind: 'greeting' },
    subject: 'hello hi hey help ciao salve buongiorno buonasera aiuto',
    context: 'good morning evening need serve',
  },
  { meaning: { kind: 'thanks' }, subject: 'thanks thank bye grazie', context: 'ok much mille' },
  // Naming these keeps "my Internet bill" from being taken for a fault.
  {
    meaning: { kind: 'unknown' },
    subject:
      'bill invoice pay payment price cost refund contract cancel upgrade offer ' +
      'bolletta fattura pagare pagamento prezzo costa rimborso contratto disdire disdetta offerta',
    context: 'internet line broadband tv phone fibre much linea telefono fibra quanto',
  },
];
