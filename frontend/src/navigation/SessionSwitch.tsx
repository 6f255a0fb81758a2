import { lazy, Suspense } from 'react';
import { LoadingView } from '@/components/state';
import { ConsentProvider } from '@/screens/account/consent';
import { accountRoutes } from '@/screens/account/routes';
import { useSession } from '@/store/session';
import { Navigator } from './Navigator';

// On the web, nothing that only members use is downloaded before sign-in.
const MemberApp = lazy(() => import('./MemberApp'));

const AT_SIGN_IN = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export function SessionSwitch() {
  const memberId = useSession((session) => session.member?.id);
  const expired = useSession((session) => session.expired);
  if (memberId) {
    return (
      <Suspense fallback={<LoadingView />}>
        <MemberApp key={memberId} />
      </Suspense>
    );
  }
  return (
    <ConsentProvider>
      <Navigator
        routes={accountRoutes}
        home="Welcome"
        initialState={expired ? AT_SIGN_IN : undefined}
      />
    </ConsentProvider>
  );
}
