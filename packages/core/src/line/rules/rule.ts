import type { PartValues } from '../../modem';
import type { LineFacts } from '../facts';
import type { LineFigure } from '../figures';
import type { Finding, FindingCode } from '../verdict';

/** What a rule judges: the parts that still describe the present, and the backend's facts. */
export interface Situation extends Omit<PartValues, 'voice' | 'usb'> {
  facts: LineFacts;
  nowMs: number;
  /** When the link was last seen down or training. */
  linkLostMs: number | null;
  /** The modem answers this phone at home, even if it cannot be read there. */
  isOn: boolean;
}

export type Rule = (situation: Situation) => Finding[];

type Details = Partial<Pick<Finding, 'subject' | 'since'>>;
type Report = (code: FindingCode, evidence?: LineFigure[], details?: Details) => Finding[];

const report =
  (severity: Finding['severity']): Report =>
  (code, evidence = [], { subject = null, since = null } = {}) => [
    { code, severity, evidence, subject, since },
  ];

export const fault = report('fault');
export const note = report('note');
