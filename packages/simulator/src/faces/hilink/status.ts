// The modem, its line, its services and its firmware.
import type { Home } from '../../home/home';
import { OPERATOR_DNS } from '../../home/router';
import type { CellView, LineView, ModemView } from '../../home/views';
import { bit, FAULT, Refusal, type Reads, type Writes } from './messages';
import type { HilinkOptions } from './options';

const UPDATE_STAGES = { found: 12, upToDate: 14, failed: 20, downloading: 30 };
const DIAL_FAILED = 905;

function connectionStatus({ state, online }: LineView): number {
  if (state === 'up') return online ? 901 : DIAL_FAILED;
  return state === 'training' ? 900 : 902;
}

const bars = (cell: CellView | null | undefined): number =>
  cell ? [-125, -115, -105, -95, -85].filter((floor) => cell.rsrpDbm > floor).length : 0;

function figures(prefix: string, cell: CellView | null | undefined): object {
  const sinr = cell && (cell.sinrDb >= 30 ? '>=30' : cell.sinrDb < -20 ? '<-20' : cell.sinrDb);
  return {
    [`${prefix}rsrq`]: cell ? `${cell.rsrqDb.toFixed(1)}dB` : '',
    [`${prefix}rsrp`]: cell ? `${cell.rsrpDbm}dBm` : '',
    [`${prefix}sinr`]: cell ? `${sinr}dB` : '',
  };
}

function updateStage({ update, offeredFirmware }: ModemView): number {
  if (update === 'running') return UPDATE_STAGES.downloading;
  if (update === 'failed') return UPDATE_STAGES.failed;
  return offeredFirmware ? UPDATE_STAGES.found : UPDATE_STAGES.upToDate;
}

export function statusReads(home: Home, { firmware }: HilinkOptions): Reads {
  const isNew = firmware === 'new';
  return {
    'device/basic_information': () => ({
      productfamily: 'LTE',
      classify: firmware === 'pocket' ? 'mobile-wifi' : 'cpe',
      multimode: 0,
      restore_default_status: 0,
      devicename: home.modem().model,
    }),
    'device/information'() {
      const modem = home.modem();
      return {
        DeviceName: modem.model,
        SerialNumber: modem.serial,
        Imei: '001010000000000',
        Msisdn: '',
        HardwareVersion: 'WL1SIM',
        SoftwareVersion: modem.firmware,
        WebUIVersion: 'WEBUI 10.0.5.1(W2SP1C00)',
        MacAddress1: modem.mac.toUpperCase(),
        MacAddress2: '',
        WanIPAddress: home.line().wanAddress ?? '',
        ProductFamily: 'LTE',
        workmode: 'LTE',
        ...(isNew && { uptime: modem.uptimeS }),
      };
    },
    'monitoring/status'() {
      const line = home.line();
      return {
        ConnectionStatus: home.mobileData() ? connectionStatus(line) : 902,
        SignalStrength: '',
        SignalIcon: bars(line.cell?.lte),
        ...(isNew
          ? { SignalIconNr: bars(line.cell?.nr) }
          : { WanIPAddress: line.wanAddress ?? '' }),
        CurrentNetworkType: 19,
        CurrentNetworkTypeEx: 101,
        RoamingStatus: 0,
        ServiceStatus: line.state === 'up' ? 2 : 0,
        PrimaryDns: line.online ? OPERATOR_DNS[0] : '',
        SecondaryDns: line.online ? OPERATOR_DNS[1] : '',
        SimStatus: 1,
        WifiStatus: bit(home.radios().some(({ enabled }) => enabled)),
        maxsignal: 5,
        wififrequence: 0,
      };
    },
    'device/signal'() {
      const { lte, nr } = home.line().cell ?? {};
      const carriers = [lte && `20MHz@1700(${lte.band})`, nr && `100MHz@647424(${nr.band})`];
      return {
        pci: lte ? 301 : '',
        cell_id: lte ? 25_601_301 : '',
        ...figures('', lte),
        rssi: lte ? `${lte.rsrpDbm + 28}dBm` : '',
        mode: 7,
        band: isNew ? carriers.filter(Boolean).join(' + ') : (lte?.band.slice(1) ?? ''),
        ...(isNew && figures('nr', nr)),
      };
    },
    'device/antenna_type'() {
      const type = bit(home.line().cell?.antenna === 'external');
      return { antenna1type: type, antenna2type: type };
    },
    'monitoring/traffic-statistics'() {
      const traffic = home.traffic();
      return {
        CurrentConnectTime: home.line().sessionUptimeS,
        CurrentUpload: Math.floor(traffic.sessionTxBytes),
        CurrentDownload: Math.floor(traffic.sessionRxBytes),
        CurrentDownloadRate: Math.round(traffic.downBytesPerS),
        CurrentUploadRate: Math.round(traffic.upBytesPerS),
        TotalUpload: Math.floor(traffic.txBytes),
        TotalDownload: Math.floor(traffic.rxBytes),
        TotalConnectTime: home.modem().uptimeS,
        showtraffic: 1,
      };
    },
    'monitoring/month_statistics': () => ({
      CurrentMonthDownload: Math.floor(home.traffic().rxBytes),
      CurrentMonthUpload: Math.floor(home.traffic().txBytes),
      MonthDuration: home.modem().uptimeS,
    }),
    'net/current-plmn': () => ({ State: 0, FullName: 'Test', ShortName: 'Test', Numeric: '00101' }),
    'dialup/mobile-dataswitch': () => ({ dataswitch: bit(home.mobileData()) }),
    'online-update/status': () => ({ CurrentComponentStatus: updateStage(home.modem()) }),
    'online-update/url-list'() {
      const Version = home.modem().offeredFirmware;
      return {
        ComponentList: Version ? { Component: { ComponentName: 'FIRMWARE', Version } } : '',
      };
    },
  };
}

/** No real reply of these is published: the USB ones' element names are made up. */
export function serviceReads(home: Home): Reads {
  const [voice, usb] = [home.voice(), home.usb()];
  const voiceReads = voice && {
    'voice/sipaccount': () => ({
      account: {
        index: 1,
        directorynumber: voice.number,
        username: voice.userName,
        password: voice.password,
        registerstatus: voice.registered ? 2 : 0,
      },
    }),
    'voice/sipserver': () => ({
      sipserver: { registerserveraddress: voice.registrar, registerserverport: 5060 },
    }),
  };
  const usbReads = usb && {
    'usbstorage/fsstatus': () => ({
      FsStatus: bit(usb.storageAttached),
      SambaEnable: bit(usb.fileSharing),
    }),
    'usbprinter/printerlist': () => (usb.printerSharing ? { printer: { name: 'Printer' } } : {}),
  };
  return { ...voiceReads, ...usbReads };
}

export function systemWrites(home: Home): Writes {
  return {
    'device/control'({ Control }) {
      if (Control !== '1') throw new Refusal(FAULT.badValue);
      home.reboot();
    },
    'online-update/check-new-version': () => home.searchFirmware(),
    'online-update/ack-newversion'() {
      if (!home.updateFirmware()) throw new Refusal(FAULT.busy);
    },
  };
}
