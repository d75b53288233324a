export {useSignInForm} from './model/useSignInForm';
export {SignInFields} from './ui/SignInFields';
