import { zodResolver } from '@hookform/resolvers/zod';
import {
  DAY,
  reportFormSchema,
  selfFixSchema,
  supportedServices,
  supportRoutes,
  toInstant,
  type LineService,
  type PhoneEvidence,
  type ReportForm,
  type TicketRequest,
  type Verdict,
} from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { inBackground } from '@/services/backend/errors';
import { refusalReason } from '@/services/backend/failures';
import { allowNotifications } from '@/services/backend/notifications';
import type { Claim } from '@/services/line/claims';
import { useAccount } from '../session/useAccount';
import { useOpenLine } from '../session/useLine';
import { useLineMutation } from '../useLineQuery';
import { draftName, useReportDrafts } from './useReportDrafts';
import { rememberTicket } from './useTickets';

export type ReportPrefill = {
  service?: string;
  tried?: string;
  description?: string;
  draft?: string;
};

export const startReport = (params: ReportPrefill = {}): void =>
  router.push({ pathname: '/support/new-report', params });

export interface ReportFormState {
  control: Control<ReportForm>;
  services: LineService[];
  /** The form began with an earlier draft. */
  restored: boolean;
  sending: boolean;
  error: Error | null;
  send(): void;
  discard(): void;
}

function evidenceOnPhone(claim: Claim<Verdict>, tried: string | undefined): PhoneEvidence | null {
  if (claim.standing === 'unknown') return null;
  const fix = selfFixSchema.safeParse(tried).data ?? null;
  return { at: toInstant(claim.atMs), verdict: claim.value, tried: fix };
}

const isRecent = (evidence: PhoneEvidence | null): boolean =>
  evidence !== null && Date.now() - Date.parse(evidence.at) < DAY;

const isBadNumber = (error: unknown): boolean => !!refusalReason(error, ['bad-number']);

/** A report that begins with a service or with words takes no draft about something else. */
function draftFor(drafts: TicketRequest[], prefill: ReportPrefill): TicketRequest | undefined {
  if (prefill.draft) return drafts.find((draft) => draftName(draft) === prefill.draft);
  if (prefill.description) return undefined;
  return drafts.find(({ service }) => service === (prefill.service ?? service));
}

/** Mount it once the drafts have loaded. */
export function useReportForm(): ReportFormState {
  const prefill = useLocalSearchParams<ReportPrefill>();
  const line = useOpenLine();
  const account = useAccount();
  const services = supportedServices(account.kind, line.record);
  const { drafts, keep } = useReportDrafts();
  const evidenceNow = (tried?: string): PhoneEvidence | null =>
    evidenceOnPhone(line.picture.getState().claims.verdict, tried);
  const fresh = (): TicketRequest => ({
    requestId: randomUUID(),
    service: services.find((service) => service === prefill.service) ?? 'internet',
    description: prefill.description ?? '',
    slot: 'any',
    contactNumber: account.contactNumber ?? '',
    fromPhone: evidenceNow(prefill.tried),
  });
  const [{ restored, start }, begin] = useState(() => {
    const [draft, blank] = [draftFor(drafts, prefill), fresh()];
    if (!draft) return { restored: false, start: blank };
    // A diagnosis that has just ended knows better than the draft's.
    const fromPhone = (prefill.service && blank.fromPhone) || draft.fromPhone;
    return { restored: true, start: { contactNumber: blank.contactNumber, ...draft, fromPhone } };
  });
  const { requestId, fromPhone, ...defaultValues } = start;
  const { control, handleSubmit, subscribe, reset, setError } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues,
  });

  function toRequest(form: ReportForm): TicketRequest {
    const holds = form.service === start.service && isRecent(fromPhone);
    return { ...form, requestId, fromPhone: holds ? fromPhone : evidenceNow() };
  }

  function save(form: ReportForm): TicketRequest {
    const request = toRequest(form);
    keep(requestId, form.description.trim() ? request : null);
    // So that a reload finds it.
    if (prefill.draft !== draftName(request)) router.setParams({ draft: draftName(request) });
    return request;
  }
  const onEdit = useEffectEvent(save);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => void onEdit(values) }),
    [subscribe],
  );

  const { mutateAsync, isPending, error } = useLineMutation(supportRoutes.openTicket);
  async function send(form: ReportForm): Promise<void> {
    // The mutation holds any other error, for the form to show.
    const receipt = await mutateAsync({ body: save(form) }).catch((failure: unknown) => {
      if (isBadNumber(failure)) setError('contactNumber', { type: 'refused' });
    });
    if (!receipt) return;
    const { ticket, outcome } = receipt;
    if (outcome !== 'full') keep(requestId, null);
    rememberTicket(ticket);
    inBackground(allowNotifications(), 'allow notifications');
    router.replace({ pathname: '/support/report/[id]', params: { id: ticket.id, outcome } });
  }

  return {
    control,
    services,
    restored,
    sending: isPending,
    error: isBadNumber(error) ? null : error,
    send: () => void handleSubmit(send)(),
    discard() {
      const blank = fresh();
      begin({ restored: false, start: blank });
      reset(blank);
      keep(requestId, null);
    },
  };
}
