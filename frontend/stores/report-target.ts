import type { ReportTarget } from '@student-social/contract/enums';
import { create } from 'zustand';

export interface Reported {
  targetType: ReportTarget;
  targetId: string;
}

/** What the report sheet is open for. */
export const useReportTargetStore = create<{ target: Reported | null }>(() => ({ target: null }));
