import { useEffect } from 'react';
import { useMe } from '@/api/account';
import { useCatchUp } from '@/api/catchUp';
import { useKeepNotes } from '@/api/premium/notes';
import { useSendReceipts } from '@/api/premium/shop';
import { SyncNotice } from '@/components/state/SyncNotice';
import { RecognitionHost } from '@/device/recognition';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { cameraRoutes } from '@/screens/camera/routes';
import { useLiveUpdates } from '@/screens/feed/useLiveUpdates';
import { moderationRoutes } from '@/screens/moderation/routes';
import { peopleRoutes } from '@/screens/people/routes';
import { premiumRoutes } from '@/screens/premium/routes';
import { productRoutes } from '@/screens/product/routes';
import { reviewRoutes } from '@/screens/review/routes';
import { scanRoutes } from '@/screens/scan/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { shelfRoutes } from '@/screens/shelf/routes';
import { keepDraftFor } from '@/store/scanDraft';
import { Navigator } from './Navigator';
import { tabPaths, Tabs } from './Tabs';

const routes = {
  Tabs: { screen: Tabs, path: '', title: '' },
  ...cameraRoutes,
  ...moderationRoutes,
  ...peopleRoutes,
  ...premiumRoutes,
  ...productRoutes,
  ...reviewRoutes,
  ...scanRoutes,
  ...settingsRoutes,
  ...shelfRoutes,
};

const nestedPaths = { Tabs: { screens: tabPaths } };

const setupRoutes = {
  ProfileSetup: { screen: ProfileSetupScreen, path: 'setup', title: 'Set up your profile' },
};

/** Draws nothing, so that what it listens to never redraws a screen. */
function BackgroundWork() {
  useSendReceipts();
  useCatchUp();
  useKeepNotes();
  useLiveUpdates();
  return null;
}

export default function MemberApp() {
  const { id, handle } = useMe();
  useEffect(() => keepDraftFor(id), [id]);

  if (handle === null) return <Navigator key="setup" routes={setupRoutes} home="ProfileSetup" />;
  return (
    <>
      <Navigator followsLaunchLink routes={routes} home="Tabs" nestedPaths={nestedPaths} />
      <SyncNotice />
      <BackgroundWork />
      <RecognitionHost />
    </>
  );
}
