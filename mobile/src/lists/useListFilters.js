import { useNavigation, useRoute } from '@react-navigation/native';
import { isManager } from '@roadtill/core';
import { useMemo, useState } from 'react';
import { useUser } from '../store/index.js';
import { useDateRangeParams } from './useDateRangeParams.js';

export const ALL = 'all';

/** Keeps a list's filters in the screen's params, so that a link or a reload restores them. */
export function useListFilters(list, { defaultState = ALL, defaultDates = ALL }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const user = useUser();
  const [search, setSearch] = useState('');
  const [range, setRange] = useDateRangeParams(defaultDates);
  const { from, to } = range;
  // A rep starts with their own documents, except in the list of one customer.
  const defaultRepId = isManager(user) || params?.customerId ? ALL : user.id;

  const query = useMemo(() => {
    const values = { ...params, repId: params?.repId ?? defaultRepId };
    const idNames = Object.keys(list.idFilters).filter((name) => values[name] && values[name] !== ALL);
    const state = Object.hasOwn(list.states, values.state) ? values.state : defaultState;
    return { ...Object.fromEntries(idNames.map((name) => [name, values[name]])), state, search, from, to };
  }, [list, params, defaultRepId, defaultState, search, from, to]);

  function clearFilters() {
    setSearch('');
    setRange({ preset: ALL });
    const clearedIds = Object.fromEntries(Object.keys(list.idFilters).map((name) => [name, undefined]));
    navigation.setParams({ ...clearedIds, repId: ALL, state: ALL });
  }

  const hasChosenId = Object.keys(list.idFilters).some((name) => query[name] && params?.[name]);
  return {
    query,
    range,
    isFiltered: Boolean(search || from || query.state !== ALL || hasChosenId),
    setSearch,
    setRange,
    setFilter: (name, value) => navigation.setParams({ [name]: value }),
    clearFilters,
  };
}
