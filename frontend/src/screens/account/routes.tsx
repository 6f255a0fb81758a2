import type { RouteTable } from '@/navigation/types';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AccountRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
};

export const accountRoutes: RouteTable<AccountRoutes> = {
  Welcome: { screen: WelcomeScreen, path: '', title: '' },
  SignUp: { screen: SignUpScreen, path: 'sign-up', title: 'Create your account' },
  SignIn: { screen: SignInScreen, path: 'sign-in', title: 'Sign in' },
};
