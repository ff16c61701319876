export { ForgotPasswordScreen } from './ForgotPasswordScreen';
export { SignInForm, SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { SuspendedScreen } from './SuspendedScreen';
export { WelcomeScreen } from './WelcomeScreen';
