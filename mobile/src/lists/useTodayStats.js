import { computeTradeTotals, formatCount, isManager } from '@roadtill/core';
import { useMemo } from 'react';
import { useScreenLink } from '../hooks/index.js';
import { useCompany, useFormatters, useRecordView, useToday, useUser } from '../store/index.js';

/** Returns the StatTiles of today's trade: the company's for a Manager, and their own for a rep. */
export function useTodayStats() {
  const records = useRecordView();
  const user = useUser();
  const { currency } = useCompany();
  const date = useToday();
  const { formatMoney } = useFormatters();
  const linkTo = useScreenLink();
  const repId = isManager(user) ? undefined : user.id;

  const { sold, collected, freeValue, heldCount } = useMemo(() => {
    const isHeld = (order) => order.state === 'confirmed' && (!repId || order.repId === repId);
    return {
      ...computeTradeTotals(records, { date, repId, currency }),
      heldCount: records.list('orders').filter(isHeld).length,
    };
  }, [records, date, repId, currency]);

  return [
    { label: 'Sold today', value: formatMoney(sold), onPress: linkTo('Invoices', { dates: 'today' }) },
    { label: 'Collected', value: formatMoney(collected), onPress: linkTo('Payments', { dates: 'today' }) },
    {
      label: 'Given free',
      value: formatMoney(freeValue),
      onPress: linkTo('Reports', { report: 'freeGoods', dates: 'today' }),
    },
    {
      label: 'Awaiting delivery',
      value: formatCount(heldCount, 'order'),
      onPress: linkTo('Orders', { state: 'confirmed' }),
    },
  ];
}
