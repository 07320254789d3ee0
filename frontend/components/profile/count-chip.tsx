import { formatCount } from '@student-social/contract/text';
import type { ComponentProps, ReactElement } from 'react';
import { Chip } from '@/components/ui/chip';

/** "Sold (3)", or "Sold" until the count is known. */
export function CountChip({ label, count, ...props }: ComponentProps<typeof Chip> & { count?: number }): ReactElement {
  return <Chip {...props} label={count === undefined ? label : `${label} (${formatCount(count)})`} />;
}
