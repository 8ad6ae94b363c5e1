import { useSession } from '../store';

/** The first route that the session may open. The router ignores navigation to a guarded route. */
export function useHomeRoute(): string {
  const { status, isNewSignIn } = useSession();
  if (status === 'signed_in') return isNewSignIn ? '/health-access' : '/';
  return status === 'disclaimer_required' ? '/accept-disclaimer' : '/welcome';
}
