import { useProfile } from '../../hooks/account';
import { useIsPresenting } from '../../hooks/presentation-mode';

/** False while a buyer holds the device, as a customer user or in presentation mode. */
export function useStaffView(): boolean {
  const { user } = useProfile();
  const isPresenting = useIsPresenting();
  return user.role !== 'customer' && !isPresenting;
}
