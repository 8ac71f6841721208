import { useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { CustomerPicker } from '../../widgets/customer-picker';

interface StopPickerProps {
  title: string;
  initialRefs?: CustomerRef[];
  /** The customers that the tour already has. */
  lockedRefs?: CustomerRef[];
  /** Called however the sheet closes, with the refs in the order in which they were chosen. */
  onClose: (refs: CustomerRef[]) => void;
}

export function StopPicker({ title, initialRefs = [], lockedRefs, onClose }: StopPickerProps) {
  const [refs, setRefs] = useState(initialRefs);
  const toggleRef = (ref: CustomerRef) =>
    setRefs((current) => (current.includes(ref) ? current.filter((each) => each !== ref) : [...current, ref]));
  return (
    <CustomerPicker
      multiple
      title={title}
      selectedRefs={refs}
      lockedRefs={lockedRefs}
      onSelect={toggleRef}
      onClose={() => onClose(refs)}
    />
  );
}
