import { useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { CustomerPicker } from '../../widgets/customer-picker';

interface StopPickerProps {
  title: string;
  initialRefs?: CustomerRef[];
  /** Called however the sheet closes, with the refs in the order in which they were chosen. */
  onClose: (refs: CustomerRef[]) => void;
}

export function StopPicker({ title, initialRefs = [], onClose }: StopPickerProps) {
  const [refs, setRefs] = useState(initialRefs);
  const toggleRef = (ref: CustomerRef) =>
    setRefs((current) => (current.includes(ref) ? current.filter((each) => each !== ref) : [...current, ref]));
  return (
    <CustomerPicker multiple title={title} selectedRefs={refs} onSelect={toggleRef} onClose={() => onClose(refs)} />
  );
}
