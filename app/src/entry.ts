import './platform/no-eval';
import 'expo-router/entry';
// On the web each route is a script of its own. These come with the first, so Home waits for no other.
import './app/_layout';
import './app/(viewer)/_layout';
import './app/(viewer)/(tabs)/_layout';
import './app/(viewer)/(tabs)/index';
