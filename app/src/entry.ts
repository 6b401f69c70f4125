import './platform/no-eval';
import 'expo-router/entry';
