import { accessProblemSchema, isPassingProblem } from '../people/enforcement';
import type { Language } from '../text';

type Worded = Record<Language, [title: string, body: string]> & { screen: string };

export function wordStranger({ count = '1', mac, name }: Record<string, string>): Worded {
  if (count !== '1') {
    return {
      en: [`${count} new devices joined`, 'See whether you know them.'],
      it: [`Si sono collegati ${count} nuovi dispositivi`, 'Controlla se li conosci.'],
      screen: '/modem/devices?filter=new',
    };
  }
  return {
    en: ['A new device joined', `Do you know “${name}”?`],
    it: ['Si è collegato un nuovo dispositivo', `Conosci “${name}”?`],
    screen: `/modem/device/${mac}`,
  };
}

const WHY = {
  away: {
    en: 'We cannot reach the modem, and will keep trying.',
    it: 'Non riusciamo a raggiungere il modem e continueremo a provare.',
  },
  full: {
    en: 'The modem’s list of blocked devices is full.',
    it: 'L’elenco dei dispositivi bloccati del modem è pieno.',
  },
  refused: {
    en: 'The modem did not make the change.',
    it: 'Il modem non ha applicato la modifica.',
  },
};

export function wordRuleFailure({ state, problem, name }: Record<string, string>): Worded {
  const passing = isPassingProblem(accessProblemSchema.catch('rejected').parse(problem));
  const why = WHY[problem === 'list-full' ? 'full' : passing ? 'away' : 'refused'];
  const [en, it] =
    state === 'not-lifted'
      ? [`Still blocked: ${name}`, `Blocco ancora attivo: ${name}`]
      : [`Not paused: ${name}`, `Pausa non applicata: ${name}`];
  return { en: [en, why.en], it: [it, why.it], screen: '/modem/devices' };
}
