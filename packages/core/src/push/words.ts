// The backend words each push, so that a closed app, or one older than the push, can show it.
import type { Language } from '../text';
import { wordRuleFailure, wordStranger } from './device-alerts';
import { wordLineAlert } from './line-alerts';

export type PushData = Record<string, string>;
type Words = Record<Language, [title: string, body: string]>;

const SEE_THE_APP = {
  en: 'Open the app to see what to do.',
  it: 'Apri l’app per vedere cosa fare.',
};

const TICKET_STATES: Record<string, Record<Language, string>> = {
  open: { en: 'We have received it.', it: 'L’abbiamo ricevuta.' },
  in_progress: { en: 'A technician is working on it.', it: 'Un tecnico ci sta lavorando.' },
  scheduled: { en: 'A visit has been scheduled.', it: 'È stato fissato un intervento.' },
  resolved: { en: 'The fault is fixed.', it: 'Il guasto è risolto.' },
  closed: { en: 'It is now closed.', it: 'Ora è chiusa.' },
};

const OUTAGE = {
  active: {
    en: ['Outage in your area', 'We know about it and are working on it.'],
    it: ['Guasto nella tua zona', 'Ne siamo al corrente e ci stiamo lavorando.'],
  },
  resolved: {
    en: ['The outage is over', 'Your line should be working again.'],
    it: ['Il guasto è stato risolto', 'La linea dovrebbe funzionare di nuovo.'],
  },
} satisfies Record<string, Words>;

const RESTART = {
  done: {
    en: ['Your modem is back', 'The restart is complete.'],
    it: ['Il modem è di nuovo attivo', 'Il riavvio è completato.'],
  },
  failed: {
    en: ['The restart did not finish', SEE_THE_APP.en],
    it: ['Il riavvio non è terminato', SEE_THE_APP.it],
  },
  unknown: {
    en: ['The restart is not confirmed yet', SEE_THE_APP.en],
    it: ['Il riavvio non è ancora confermato', SEE_THE_APP.it],
  },
} satisfies Record<string, Words>;

const FIRMWARE = {
  done: {
    en: ['Your modem is up to date', 'It is back with the new firmware.'],
    it: ['Il modem è aggiornato', 'È ripartito con il nuovo firmware.'],
  },
  failed: {
    en: ['The update did not finish', SEE_THE_APP.en],
    it: ['L’aggiornamento non è terminato', SEE_THE_APP.it],
  },
  unknown: {
    en: ['The update is not confirmed yet', SEE_THE_APP.en],
    it: ['L’aggiornamento non è ancora confermato', SEE_THE_APP.it],
  },
} satisfies Record<string, Words>;

const ALLOWANCE = {
  near: {
    en: ['80% of your data is used', 'See whether the rest will last the month.'],
    it: ['Hai usato l’80% dei tuoi dati', 'Guarda se il resto basta per questo mese.'],
  },
  spent: {
    en: [
      'Your data allowance is used up',
      'By the modem’s count, which can differ from your bill.',
    ],
    it: [
      'Hai esaurito i dati inclusi',
      'Secondo il modem: il conteggio in bolletta può essere diverso.',
    ],
  },
} satisfies Record<string, Words>;

/** Each kind of push, with its words and the screen that a tap opens. */
const PUSHES = {
  ticket({ ticketId, state = '' }) {
    const news = TICKET_STATES[state] ?? SEE_THE_APP;
    return {
      en: ['Your report was updated', news.en],
      it: ['La tua segnalazione è stata aggiornata', news.it],
      screen: `/support/report/${ticketId}`,
    };
  },
  outage: ({ state }) => ({
    ...OUTAGE[state === 'resolved' ? 'resolved' : 'active'],
    screen: '/support/outages',
  }),
  operation: ({ kind, state }) => ({
    ...(kind === 'firmware' ? FIRMWARE : RESTART)[
      state === 'done' || state === 'failed' ? state : 'unknown'
    ],
    screen: '/modem',
  }),
  line: wordLineAlert,
  device: wordStranger,
  rule: wordRuleFailure,
  allowance: ({ percent }) => ({
    ...ALLOWANCE[percent === '100' ? 'spent' : 'near'],
    screen: '/modem/mobile',
  }),
  checkup: () => ({
    en: ['Time for a check-up', 'See how your line and Wi-Fi are doing.'],
    it: ['È ora del check-up', 'Guarda come stanno la linea e il Wi-Fi.'],
    screen: '/modem/checkup',
  }),
} satisfies Record<string, (data: PushData) => Words & { screen: string }>;

export interface PushContent {
  kind: keyof typeof PUSHES;
  data: PushData;
}

export interface PushWords {
  title: string;
  body: string;
  screen: string;
}

export function wordPush({ kind, data }: PushContent, language: Language): PushWords {
  const { screen, [language]: words } = PUSHES[kind](data);
  return { title: words[0], body: words[1], screen };
}
