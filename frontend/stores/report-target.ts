import type { ReportTarget } from '@student-social/contract/enums';
import { create } from 'zustand';
import { onAccountChange } from '@/services/account-storage';

export interface Reported {
  targetType: ReportTarget;
  targetId: string;
}

/** What the report sheet is open for. */
export const useReportTargetStore = create<{ target: Reported | null }>(() => ({ target: null }));

onAccountChange({ close: () => useReportTargetStore.setState({ target: null }) });
