import './services/pluralRules';
import './services/zodSettings';
import 'expo-router/entry';
