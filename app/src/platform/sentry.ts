// A module of its own gives its script a name, by which the service worker leaves it out.
export { captureException, init, setTag } from '@sentry/react-native';
