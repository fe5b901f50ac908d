import { BYTES_PER_KBIT } from '@modem/core';
import type { Home } from '../../home/home';
import { OPERATOR_DNS } from '../../home/router';
import type { LineView } from '../../home/views';
import { action, fail, getter, type Action, type Outputs, type Service } from './actions';
import type { Family } from './descriptions';
import { portActions } from './router';

const ACCESS_TYPES = { dsl: 'DSL', fibre: 'X_AVM-DE_Fiber', cellular: 'X_AVM-DE_LTE' };

const wrap32 = (bytes: number): number => bytes % 2 ** 32;
const linkStatus = ({ state }: LineView, down: string): string =>
  ({ up: 'Up', training: 'Initializing', down })[state];

/** Multi-gigabit boxes give a false 1 Mbit/s here, and the truth only in the 64-bit fields. */
const narrowRate = (kbps: number): number => (kbps > 1_000_000 ? 1_000_000 : kbps * 1000);

function commonActions(home: Home): Record<string, Action> {
  const traffic = () => home.traffic();
  return {
    GetCommonLinkProperties: getter(() => home.line(), {
      WANAccessType: (line) => ACCESS_TYPES[line.access],
      Layer1UpstreamMaxBitRate: (line) => narrowRate(line.upKbps),
      Layer1DownstreamMaxBitRate: (line) => narrowRate(line.downKbps),
      PhysicalLinkStatus: (line) => linkStatus(line, 'Down'),
    }),
    GetTotalBytesSent: getter(traffic, { TotalBytesSent: ({ txBytes }) => wrap32(txBytes) }),
    GetTotalBytesReceived: getter(traffic, {
      TotalBytesReceived: ({ rxBytes }) => wrap32(rxBytes),
    }),
  };
}

/** Despite their names, all its rates are bytes a second. Each series has 20 samples. */
function onlineMonitor(home: Home): Action {
  const series = (rate: number): string => Array(20).fill(Math.round(rate)).join();
  return action(['SyncGroupIndex'], () => ({ line: home.line(), ...home.traffic() }), {
    TotalNumberSyncGroups: 1,
    SyncGroupName: 'sync_dsl',
    max_ds: ({ line }) => line.capacityDownKbps * BYTES_PER_KBIT,
    max_us: ({ line }) => line.capacityUpKbps * BYTES_PER_KBIT,
    ds_current_bps: (wan) => series(wan.downBytesPerS),
    us_current_bps: (wan) => series(wan.upBytesPerS),
  });
}

/** Listed on every box, and refused on those with another kind of line. */
function dslService(home: Home): Service {
  const dsl = () => {
    const line = home.line();
    return { line, ...(line.dsl ?? fail(401)) };
  };
  const tenths = (db: number): number => Math.round(db * 10);
  return {
    name: 'WANDSLInterfaceConfig',
    idDomain: 'WANDSLIfConfig',
    control: 'wandslifconfig1',
    scpd: 'wandslifconfig',
    actions: {
      GetInfo: getter(dsl, {
        Enable: true,
        Status: ({ line }) => linkStatus(line, 'NoSignal'),
        UpstreamCurrRate: ({ line }) => line.upKbps,
        DownstreamCurrRate: ({ line }) => line.downKbps,
        UpstreamMaxRate: (link) => link.attainableUpKbps,
        DownstreamMaxRate: (link) => link.attainableDownKbps,
        UpstreamNoiseMargin: (link) => tenths(link.snrUpDb),
        DownstreamNoiseMargin: (link) => tenths(link.snrDownDb),
        UpstreamAttenuation: (link) => tenths(link.attenuationUpDb),
        DownstreamAttenuation: (link) => tenths(link.attenuationDownDb),
      }),
      GetStatisticsTotal: getter(dsl, {
        LinkRetrain: (link) => link.resyncs,
        CRCErrors: (link) => link.crcErrors,
      }),
    },
  };
}

function fibreService(home: Home): Service {
  return {
    name: 'X_AVM-DE_WANFiber',
    control: 'x_wanfiber',
    scpd: 'x_wanfiber',
    actions: {
      GetInfo: getter(() => home.line().fibre ?? fail(401), {
        OpticalSignalLevel: (light) => Math.round(light.rxPowerDbm * 1000),
        TransmitOpticalLevel: (light) => Math.round(light.txPowerDbm * 1000),
        FiberMode: 'GPON',
      }),
      GetStatistics: getter(() => home.line(), {
        MinutesInShowtime: (line) => Math.floor(line.linkUptimeS / 60),
      }),
    },
  };
}

const STATUS: Outputs<LineView> = {
  ConnectionStatus: ({ online, state }) =>
    online ? 'Connected' : state === 'up' ? 'Connecting' : 'Disconnected',
  LastConnectionError: 'ERROR_NONE',
  Uptime: (line) => line.sessionUptimeS,
};
const ADDRESS: Outputs<LineView> = { ExternalIPAddress: (line) => line.wanAddress ?? '0.0.0.0' };

function connectionActions(home: Home, inUse: boolean): Record<string, Action> {
  const line = (): LineView =>
    inUse
      ? home.line()
      : { ...home.line(), state: 'down', online: false, sessionUptimeS: 0, wanAddress: null };
  return {
    GetInfo: getter(line, {
      Enable: inUse,
      ...STATUS,
      ...ADDRESS,
      DNSServers: OPERATOR_DNS.join(', '),
    }),
    GetStatusInfo: getter(line, STATUS),
    GetExternalIPAddress: getter(line, ADDRESS),
    ForceTermination: action([], () => inUse && home.redial()),
    RequestConnection: action([], line),
  };
}

export function wanServices(home: Home): Pick<Family['services'], 'wan' | 'connection'> {
  const { access } = home.line();
  const usesPpp = access !== 'cellular';
  return {
    wan: [
      {
        name: 'WANCommonInterfaceConfig',
        idDomain: 'WANCIfConfig',
        control: 'wancommonifconfig1',
        scpd: 'wancommonifconfig',
        actions: { ...commonActions(home), 'X_AVM-DE_GetOnlineMonitor': onlineMonitor(home) },
      },
      dslService(home),
      ...(access === 'fibre' ? [fibreService(home)] : []),
    ],
    connection: [
      {
        name: 'WANPPPConnection',
        control: 'wanpppconn1',
        scpd: 'wanpppconn',
        actions: { ...connectionActions(home, usesPpp), ...portActions(home) },
      },
      {
        name: 'WANIPConnection',
        control: 'wanipconnection1',
        scpd: 'wanipconn',
        actions: { ...connectionActions(home, !usesPpp), ...portActions(home) },
      },
    ],
  };
}

export function gatewayServices(home: Home): Family['services'] {
  const GetAddonInfos = getter(() => ({ line: home.line(), ...home.traffic() }), {
    ByteSendRate: (wan) => wan.upBytesPerS,
    ByteReceiveRate: (wan) => wan.downBytesPerS,
    TotalBytesSent: (wan) => wrap32(wan.txBytes),
    TotalBytesReceived: (wan) => wrap32(wan.rxBytes),
    X_AVM_DE_TotalBytesSent64: (wan) => wan.txBytes,
    X_AVM_DE_TotalBytesReceived64: (wan) => wan.rxBytes,
    X_AVM_DE_Layer1UpstreamMaxBitRate64: ({ line }) => line.upKbps * 1000,
    X_AVM_DE_Layer1DownstreamMaxBitRate64: ({ line }) => line.downKbps * 1000,
  });
  const { GetInfo: _tr064Only, ...connection } = connectionActions(home, true);
  // The simulated lines have no IPv6, of which a box gives blanks.
  const noIpv6 = (name: string): Action =>
    getter(() => null, { [name]: '', PrefixLength: 0, ValidLifetime: 0, PreferedLifetime: 0 });
  const ipv6 = {
    X_AVM_DE_GetExternalIPv6Address: noIpv6('ExternalIPv6Address'),
    X_AVM_DE_GetIPv6Prefix: noIpv6('IPv6Prefix'),
  };
  return {
    root: [],
    lan: [],
    wan: [
      {
        name: 'WANCommonInterfaceConfig',
        control: 'WANCommonIFC1',
        scpd: 'igdicfg',
        actions: { ...commonActions(home), GetAddonInfos },
      },
    ],
    connection: [
      {
        name: 'WANIPConnection',
        control: 'WANIPConn1',
        scpd: 'igdconn',
        actions: { ...connection, ...ipv6 },
      },
    ],
  };
}
