// The modem's forwarded ports, fixed addresses and DNS servers, which every face shares.

const BLANK = {
  ports: {
    protocol: 'TCP',
    externalPort: 0,
    externalEndPort: 0,
    internalPort: 0,
    internalClient: '',
    enabled: false,
    name: '',
    remoteHost: '',
  },
  addresses: { mac: '', ip: '', enabled: false },
};
type Rows = typeof BLANK;
export type PortRow = Rows['ports'];

export const OPERATOR_DNS = ['198.51.100.53', '198.51.100.54'];

export class Router {
  /** By instance number. A row that TR-069 has added is blank until it is written. */
  readonly tables: { [Table in keyof Rows]: Map<number, Rows[Table]> } = {
    ports: new Map(),
    addresses: new Map(),
  };
  /** None: devices are told to ask the modem. */
  dnsServers: string[] = [];
  #lastInstance = 0;

  constructor(private readonly ignoresChanges: () => boolean) {}

  ports(): PortRow[] {
    return [...this.tables.ports.values()].filter(({ externalPort }) => externalPort > 0);
  }

  addresses(): Rows['addresses'][] {
    return [...this.tables.addresses.values()].filter(({ mac }) => mac);
  }

  /** Every change but a blank row goes through here. */
  change(apply: () => unknown): void {
    if (!this.ignoresChanges()) apply();
  }

  add<Table extends keyof Rows>(table: Table, row: Partial<Rows[Table]> = {}): void {
    this.tables[table].set((this.#lastInstance += 1), { ...BLANK[table], ...row });
  }

  replace<Table extends keyof Rows>(table: Table, rows: Partial<Rows[Table]>[]): void {
    this.change(() => {
      this.tables[table].clear();
      for (const row of rows) this.add(table, row);
    });
  }

  /** A new modem has none of the old one's settings. */
  reset(): void {
    for (const table of Object.values(this.tables)) table.clear();
    this.dnsServers = [];
  }
}
