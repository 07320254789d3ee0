import { create } from 'zustand';
import { onAccountChange } from '@/services/account-storage';

/** Which texts are unfolded, by their record's id. It lives outside the list's cells, which are recycled. */
const useExpandedStore = create<Record<string, boolean>>(() => ({}));

onAccountChange({ close: () => useExpandedStore.setState({}, true) });

export function useIsExpanded(id: string): boolean {
  return useExpandedStore((expanded) => expanded[id] === true);
}

export function setExpanded(id: string, expanded: boolean): void {
  useExpandedStore.setState({ [id]: expanded });
}
