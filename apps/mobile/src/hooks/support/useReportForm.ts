import { zodResolver } from '@hookform/resolvers/zod';
import {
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
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { inBackground } from '@/services/backend/errors';
import { allowNotifications } from '@/services/backend/notifications';
import type { Claim } from '@/services/line/claims';
import { useAccount } from '../session/useAccount';
import { useOpenLine } from '../session/useLine';
import { useLineMutation } from '../useLineQuery';
import { useReportDraft } from './useReportDraft';
import { rememberTicket } from './useTickets';

export type ReportPrefill = { service?: string; tried?: string; description?: string };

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

/** Mount it once the draft has loaded. */
export function useReportForm(): ReportFormState {
  const prefill = useLocalSearchParams<ReportPrefill>();
  const line = useOpenLine();
  const services = supportedServices(useAccount().kind, line.record);
  const { draft, keep } = useReportDraft();
  const fresh = (): TicketRequest => ({
    service: services.find((service) => service === prefill.service) ?? 'internet',
    description: prefill.description ?? '',
    slot: 'any',
    fromPhone: evidenceOnPhone(line.picture.getState().claims.verdict, prefill.tried),
  });
  const [start, setStart] = useState(() => ({ restored: draft !== null, ...(draft ?? fresh()) }));
  const { restored, fromPhone, ...defaultValues } = start;
  const { control, handleSubmit, subscribe, reset } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues,
  });

  const save = useEffectEvent((values: ReportForm) =>
    keep(values.description.trim() ? { ...values, fromPhone } : null),
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => save(values) }),
    [subscribe],
  );

  const { mutateAsync, isPending, error } = useLineMutation(supportRoutes.openTicket);
  async function send(form: ReportForm): Promise<void> {
    const body = { ...form, fromPhone };
    keep(body);
    // The mutation holds the error, for the form to show.
    const receipt = await mutateAsync({ body }).catch(() => null);
    if (!receipt) return;
    const { ticket, outcome } = receipt;
    if (outcome !== 'full') keep(null);
    rememberTicket(ticket);
    inBackground(allowNotifications(), 'allow notifications');
    router.replace({ pathname: '/support/report/[id]', params: { id: ticket.id, outcome } });
  }

  return {
    control,
    services,
    restored,
    sending: isPending,
    error,
    send: () => void handleSubmit(send)(),
    discard() {
      const { fromPhone: evidence, ...values } = fresh();
      setStart({ ...values, fromPhone: evidence, restored: false });
      reset(values);
      keep(null);
    },
  };
}
