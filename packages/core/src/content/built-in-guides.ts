import type { Guide } from './schemas';

/** True of any operator's line, so every installation starts with them, and the app has them offline. */
export const BUILT_IN_GUIDES: Guide[] = [
  {
    id: 'modem-placement',
    topic: 'wifi',
    video: 'modem-placement',
    title: { en: 'Find the best spot for your modem', it: 'Trova il posto migliore per il modem' },
    summary: {
      en: 'Moving the modem is the cheapest cure for weak Wi-Fi signal and poor coverage.',
      it: 'Spostare il modem è il rimedio più economico per un segnale Wi-Fi debole e una copertura scarsa.',
    },
    steps: {
      en: [
        'Put the modem as near the middle of your home as its cable allows.',
        'Keep it in the open and at least a metre off the floor, not in a cabinet or behind the TV.',
        'Keep it away from mirrors, aquariums, radiators and the microwave oven.',
        'Open Coverage in the Modem tab and measure each room. If one is still weak, put a repeater halfway to it.',
      ],
      it: [
        'Metti il modem il più vicino possibile al centro della casa, per quanto il cavo lo consente.',
        'Tienilo in vista e ad almeno un metro da terra, non in un mobile o dietro la TV.',
        'Tienilo lontano da specchi, acquari, termosifoni e dal forno a microonde.',
        'Apri Copertura nella scheda Modem e misura ogni stanza. Se una resta debole, metti un ripetitore a metà strada.',
      ],
    },
  },
  {
    id: 'wifi-password',
    topic: 'wifi',
    video: null,
    title: { en: 'Change the Wi-Fi password', it: 'Cambia la password del Wi-Fi' },
    summary: {
      en: 'Choose a new network name or password without locking yourself out.',
      it: 'Scegli un nuovo nome di rete o una nuova password senza restare fuori.',
    },
    steps: {
      en: [
        'Open Wi-Fi in the Modem tab and edit the network.',
        'Choose a password of 12 characters or more, and copy it before you save.',
        'Saving disconnects every device on that network. Join again with the new password.',
        'Remember the devices that have no screen: printers, cameras and smart plugs need it too.',
      ],
      it: [
        'Apri Wi-Fi nella scheda Modem e modifica la rete.',
        'Scegli una password di almeno 12 caratteri e copiala prima di salvare.',
        'Il salvataggio scollega tutti i dispositivi di quella rete. Ricollegali con la nuova password.',
        'Ricorda i dispositivi senza schermo: serve anche a stampanti, telecamere e prese smart.',
      ],
    },
  },
  {
    id: 'guest-wifi',
    topic: 'wifi',
    video: null,
    title: { en: 'Give guests their own Wi-Fi', it: 'Dai agli ospiti un Wi-Fi tutto loro' },
    summary: {
      en: 'Share the Internet with visitors by QR code, and keep your own password private.',
      it: 'Condividi Internet con gli ospiti tramite codice QR e tieni per te la tua password.',
    },
    steps: {
      en: [
        'Open Wi-Fi in the Modem tab and switch on the guest network.',
        'Choose how long it stays on, if your modem offers a time limit.',
        'Show the QR code. Guests point their camera at it to join.',
      ],
      it: [
        'Apri Wi-Fi nella scheda Modem e accendi la rete ospiti.',
        'Scegli per quanto resta accesa, se il modem offre un limite di tempo.',
        'Mostra il codice QR. Gli ospiti lo inquadrano con la fotocamera per collegarsi.',
      ],
    },
  },
  {
    id: 'modem-lights',
    topic: 'internet',
    video: null,
    title: { en: "Read the modem's lights", it: 'Leggi le spie del modem' },
    summary: {
      en: 'A red, blinking or dark light says where the connection stops. Names vary by model.',
      it: 'Una spia rossa, lampeggiante o spenta dice dove si ferma la connessione. I nomi variano col modello.',
    },
    steps: {
      en: [
        'No lights at all: check the power button, the adapter and the wall socket.',
        'DSL, PON or Signal blinking: the modem is looking for the line. Allow five minutes, then check the line cable at both ends.',
        'LOS red: no light is reaching the fibre. Check that the cable is not bent or loose, and never look into its end.',
        'Line light steady but Internet off or red: restart the modem once. If nothing changes, diagnose the line in the Support tab.',
      ],
      it: [
        "Nessuna spia accesa: controlla il tasto di accensione, l'alimentatore e la presa.",
        'DSL, PON o Segnale lampeggiante: il modem cerca la linea. Attendi cinque minuti, poi controlla il cavo ai due capi.',
        'LOS rossa: alla fibra non arriva luce. Controlla che il cavo non sia piegato o allentato, e non guardare mai nel connettore.',
        'Spia della linea fissa ma Internet spenta o rossa: riavvia il modem una volta. Se non cambia nulla, avvia la diagnosi in Assistenza.',
      ],
    },
  },
  {
    id: 'firmware',
    topic: 'internet',
    video: null,
    title: { en: 'Firmware and software updates', it: 'Aggiornamento del firmware' },
    summary: {
      en: 'Install the latest version of your modem’s or router’s software.',
      it: 'Aggiorna il modem o router all’ultima versione del suo software.',
    },
    steps: {
      en: [
        'Charge this phone to at least 20%.',
        'Open the Modem tab and scroll down to Maintenance. It says whether a new version is on offer.',
        'Choose Update firmware, and leave the modem plugged in. It can take up to 30 minutes.',
        'The Internet stops while the modem restarts. The app tells you when it has finished.',
      ],
      it: [
        'Carica questo telefono almeno al 20%.',
        'Apri la scheda Modem e scorri fino a Manutenzione. Lì vedi se c’è una nuova versione.',
        'Scegli Aggiorna firmware e lascia il modem collegato. Può richiedere fino a 30 minuti.',
        'Internet si interrompe mentre il modem si riavvia. L’app ti avvisa quando ha finito.',
      ],
    },
  },
  {
    id: 'speed-test',
    topic: 'internet',
    video: null,
    title: { en: 'Get a speed test you can trust', it: 'Fai uno speed test affidabile' },
    summary: {
      en: 'Tell a slow line from slow Wi-Fi in two minutes.',
      it: 'Distingui una linea lenta da un Wi-Fi lento in due minuti.',
    },
    steps: {
      en: [
        'Pause downloads and streaming on your other devices, and switch off any VPN.',
        'Stand next to the modem, on its 5 GHz Wi-Fi, and run the speed test from the Modem tab.',
        'Run it again in the room where things feel slow.',
        'Fast by the modem and slow in the room means Wi-Fi. Slow in both places points to the line.',
      ],
      it: [
        'Metti in pausa download e streaming sugli altri dispositivi e spegni eventuali VPN.',
        'Mettiti accanto al modem, sul Wi-Fi a 5 GHz, e avvia il test di velocità dalla scheda Modem.',
        'Ripetilo nella stanza in cui la rete sembra lenta.',
        'Veloce accanto al modem e lento nella stanza: è il Wi-Fi. Lento in entrambi i punti: è probabilmente la linea.',
      ],
    },
  },
  {
    id: 'connect-phone',
    topic: 'phone',
    video: null,
    title: { en: 'Connect a landline phone', it: 'Collega un telefono fisso' },
    summary: {
      en: 'With VoIP the telephone plugs into the modem, not the wall.',
      it: 'Con il VoIP il telefono si collega al modem, non alla presa a muro.',
    },
    steps: {
      en: [
        'Plug the phone, or its cordless base, into the port marked TEL, FON or Phone.',
        'Open Voice in the Modem tab and check that the line is registered.',
        'Listen for the dial tone. The phone does not work during a power cut, so keep a mobile for emergencies.',
      ],
      it: [
        'Collega il telefono, o la base del cordless, alla porta TEL, FON o Phone.',
        'Apri Voce nella scheda Modem e controlla che la linea sia registrata.',
        'Verifica il segnale di libero. Senza corrente il telefono non funziona: tieni un cellulare per le emergenze.',
      ],
    },
  },
];
