import { cameraRoutes } from '@/screens/camera/routes';
import { moderationRoutes } from '@/screens/moderation/routes';
import { peopleRoutes } from '@/screens/people/routes';
import { premiumRoutes } from '@/screens/premium/routes';
import { productRoutes } from '@/screens/product/routes';
import { reviewRoutes } from '@/screens/review/routes';
import { scanRoutes } from '@/screens/scan/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { shelfRoutes } from '@/screens/shelf/routes';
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

export default function MemberApp() {
  return <Navigator routes={routes} home="Tabs" nestedPaths={nestedPaths} />;
}
