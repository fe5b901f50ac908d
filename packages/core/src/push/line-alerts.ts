import type { Language } from '../text';

type Words = Record<Language, [title: string, body: string]>;

const ALERTS = {
  down: {
    en: ['Your modem is not answering', 'It may be off, or the line may be down.'],
    it: ['Il modem non risponde', 'Potrebbe essere spento, oppure la linea è interrotta.'],
  },
  downWithOthers: {
    en: ['Your line is down', 'It is not just you: others nearby are down too.'],
    it: ['La linea è interrotta', 'Non sei solo tu: anche altri in zona sono senza linea.'],
  },
  answersAgain: {
    en: ['Your modem is answering again', 'It shows no sign that the Internet stopped.'],
    it: ['Il modem risponde di nuovo', 'Non risulta che Internet si sia interrotto.'],
  },
  dropping: {
    en: ['Your line keeps dropping', 'See when it happened, and report it if it goes on.'],
    it: ['La linea continua a cadere', 'Guarda quando è successo e, se continua, segnalalo.'],
  },
  worsening: {
    en: ['Your line is getting worse', 'Its signal has fallen over the last two weeks.'],
    it: ['La linea sta peggiorando', 'Il segnale è calato nelle ultime due settimane.'],
  },
} satisfies Record<string, Words>;

/** `2 h 5 min`, which both languages write alike. */
export const wordMinutes = (minutes: number): string =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ') || '0 min';

function wordsOf({ alert, others, minutes, code }: Record<string, string>): Words {
  if (alert === 'down') return others === 'true' ? ALERTS.downWithOthers : ALERTS.down;
  if (alert !== 'back') return code ? ALERTS.dropping : ALERTS.worsening;
  if (!Number(minutes)) return ALERTS.answersAgain;
  const length = wordMinutes(Number(minutes));
  return {
    en: ['Your line is back', `It was down for about ${length}.`],
    it: ['La linea è tornata', `È rimasta interrotta per circa ${length}.`],
  };
}

/** An account can have several lines, so the body begins with the address. */
export function wordLineAlert(data: Record<string, string>): Words & { screen: string } {
  const { en, it } = wordsOf(data);
  return {
    en: [en[0], `${data.address}. ${en[1]}`],
    it: [it[0], `${data.address}. ${it[1]}`],
    screen: data.alert === 'down' ? '/modem' : '/modem/timeline',
  };
}
