import { authApi } from '../api/auth';
import { businessApi } from '../api/business';
import { selectIsSignedIn } from '../features/auth';
import { useAppSelector } from '../store';

const selectSessionQuery = authApi.endpoints.getSession.select();
const selectBusinessQuery = businessApi.endpoints.getBusiness.select();

/**
 * The signed-in user, their membership and their business, from the cache that `RootNavigator`
 * fills. A cache kept after a refused token stays hidden until the user signs in again.
 */
export function useAccount() {
  const session = useAppSelector((state) =>
    selectIsSignedIn(state) ? selectSessionQuery(state).data : undefined,
  );
  const business = useAppSelector((state) =>
    session?.member ? selectBusinessQuery(state).data : undefined,
  );
  return {
    user: session?.user,
    member: session?.member,
    business,
    isOwner: session?.member?.role === 'owner',
    timeZone: business?.timezone ?? 'UTC',
  };
}
