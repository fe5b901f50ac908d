type Serial = string | null | undefined;

const bare = (serial: string): string => serial.replace(/[\s:-]/g, '').toLowerCase();

/** The LAN, the ACS and an operator's records can each spell one serial number differently. */
export const sameSerial = (a: Serial, b: Serial): boolean => !!a && !!b && bare(a) === bare(b);

/** Whether two serial numbers prove two modems. One that is unknown proves nothing. */
export const serialsDiffer = (a: Serial, b: Serial): boolean => !!a && !!b && !sameSerial(a, b);
