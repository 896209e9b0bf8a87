import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRuntime } from '../context/runtime.js';
import { invoiceDocument } from '../documents/invoice.js';
import { statementDocument } from '../documents/statement.js';
import { useAction } from './useAction.js';
import { useMe } from './useMe.js';
import { useToday } from './useNow.js';
import { usePages, useRecord } from './useServerData.js';

const spanOf = ({ from, to }) => ({ from: from.toISOString(), to: to.toISOString() });

export const useTotals = () => useRecord((queries) => queries.totals());

/** In paise. A figure saved on an earlier day is not today's. */
export function useTodaysEarnings() {
  const totals = useTotals().data;
  const today = useToday();
  return totals && (totals.day === today ? totals.today : 0);
}

export const useEarningDays = (period) => useRecord((queries) => queries.earningDays(spanOf(period)));

export const useInvoices = () => usePages((queries) => queries.invoices());

export const useInvoice = (jobId) => useRecord((queries) => queries.invoice(jobId));

export const usePayouts = () => usePages((queries) => queries.payouts());

/** One payout, with one id however often it is tried. If its reply is lost, the payout list still tells of it. */
export function usePayout() {
  const { api } = useRuntime();
  const [id] = useState(() => randomUUID());
  const listed = usePayouts().rows.find((payout) => payout.id === id);
  const request = useAction(() => api.money.payOut(id), {
    refreshes: ['totals', 'invoices', 'invoice', 'payouts'],
  });
  const isSettled = listed && listed.status !== 'processing';
  return { request, payout: isSettled || request.error ? listed : request.result };
}

export function useInvoiceSharing() {
  const { documents } = useRuntime().device;
  const me = useMe();
  return useAction((invoice) => documents.sharePdf(invoiceDocument(invoice, me)), { worksOffline: true });
}

export function useStatementSharing() {
  const { device, clock } = useRuntime();
  const me = useMe();
  return useAction((statement) => device.documents.sharePdf(statementDocument(statement, me, clock.now())), {
    worksOffline: true,
  });
}
